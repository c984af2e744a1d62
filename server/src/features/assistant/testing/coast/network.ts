import type { NetworkFixture } from '../network';

/** An invented network. 2026-11-02 is a Monday. */
// prettier-ignore
export const COAST_NETWORK: NetworkFixture = {
  today: '2026-11-02',
  venues: [
    ['camp', 'Camp des athlètes', 'Athletes’ Camp'],
    ['arena', 'Arène du Baobab', 'Baobab Arena'],
    ['pool', 'Piscine Olympique', 'Olympic Pool'],
    ['velodrome', 'Vélodrome National', 'National Velodrome'],
  ],
  stops: [
    ['gate', 'Porte Principale', 'Main Gate', 'camp'],
    ['north', 'Camp Nord', 'Camp North', 'camp'],
    ['market', 'Marché Central', 'Central Market'],
    ['arena', 'Arène du Baobab', 'Baobab Arena', 'arena'],
    ['egg', 'Tour de l’Œuf', 'Tour de l’Œuf', 'pool'],
    ['station', 'Gare Routière', 'Coach Station'],
    ['airport', 'Aéroport', 'Airport'],
    ['west', 'Plage Ouest', 'West Beach'],
    ['east', 'Plage Est', 'East Beach'],
    ['liberty5', 'Liberté 5', 'Liberté 5', 'velodrome'],
    ['liberty6', 'Liberté 6', 'Liberté 6'],
    ['lighthouse', 'Phare', 'Lighthouse'],
  ],
  lines: [
    {
      id: 'L1', name: 'Camp – Arena', bands: [['07:00', '22:00', 20]],
      stops: [['north', 0], ['gate', 5], ['market', 12], ['arena', 24]],
    },
    {
      id: 'L2', name: 'Airport Express', bands: [['05:30', '24:30', 60]],
      stops: [['gate', 0], ['station', 15], ['airport', 45]],
    },
    {
      id: 'L3', name: 'Blue Line', bands: [['08:00', '20:10', 30]],
      stops: [['market', 0], ['egg', 8], ['west', 18], ['east', 26]],
    },
    {
      id: 'L4', name: 'Circuit', bands: [['06:00', '09:00', 15], ['09:30', '21:00', 30]],
      stops: [['station', 0], ['liberty5', 6], ['liberty6', 10], ['lighthouse', 17], ['station', 30]],
      isOneWay: true,
    },
  ],
};
