import type { NetworkFixture } from '../network';

/** An invented network. 2026-11-02 is a Monday. */
// prettier-ignore
export const CAMPUS_NETWORK: NetworkFixture = {
  today: '2026-11-02',
  venues: [
    ['campus', 'Campus des athlètes', 'Athletes’ Campus'],
    ['aquatics', 'Centre aquatique', 'Aquatics Centre'],
    ['velodrome', 'Vélodrome national', 'National Velodrome'],
    ['sailing', 'Base de voile', 'Sailing Base'],
    ['golf', 'Golf des Almadies', 'Almadies Golf Course'],
    ['archery', 'Terrain de tir à l’arc', 'Archery Field'],
  ],
  stops: [
    ['campus', 'Campus Accueil', 'Campus Reception', 'campus'],
    ['library', 'Bibliothèque Senghor', 'Senghor Library'],
    ['aquatics', 'Centre aquatique', 'Aquatics Centre', 'aquatics'],
    ['velodrome', 'Vélodrome', 'Velodrome', 'velodrome'],
    ['market', 'Marché Kermel', 'Kermel Market'],
    ['harbour', 'Port de pêche', 'Fishing Harbour'],
    ['sailing', 'Ponton Ngor', 'Ngor Pontoon', 'sailing'],
    ['hospital', 'Hôpital Principal', 'Principal Hospital'],
    ['golf', 'Club-house', 'Clubhouse', 'golf'],
    ['airport', 'Aéroport Terminal 1', 'Airport Terminal 1'],
    ['north', 'Gare Nord', 'North Station'],
    ['south', 'Gare Sud', 'South Station'],
    ['archery', 'Tir à l’arc', 'Archery Field', 'archery'],
  ],
  lines: [
    {
      id: 'R1', name: 'Campus – Vélodrome', bands: [['06:30', '22:30', 30]],
      stops: [['campus', 0], ['library', 6], ['aquatics', 14], ['velodrome', 25]],
    },
    {
      id: 'R2', name: 'Campus – Ngor', bands: [['07:00', '21:00', 20]],
      stops: [['campus', 0], ['market', 5], ['harbour', 12], ['sailing', 20]],
    },
    {
      id: 'R3', name: 'Senghor – Almadies', bands: [['08:15', '19:15', 60]],
      stops: [['library', 0], ['hospital', 8], ['golf', 22]],
    },
    {
      id: 'R4', name: 'Express aéroport', bands: [['05:00', '23:00', 120]],
      stops: [['campus', 0], ['airport', 45]],
    },
    {
      id: 'R5', name: 'Gares – Tir à l’arc', bands: [['06:10', '23:10', 30]],
      stops: [['north', 0], ['south', 4], ['market', 10], ['archery', 18]],
    },
  ],
};
