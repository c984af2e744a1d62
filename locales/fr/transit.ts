import type { transit as english } from '../en/transit';

export const transit: typeof english = {
  live: 'En direct',
  scheduled: 'Prévu',
  late: 'En retard',
  last: 'La dernière',
  now: 'Imminent',
  planned: 'Prévu à {{time}}',
  line: 'Ligne {{name}}',
  headsign: 'Vers {{headsign}}',
  leaveIn: 'Partez dans {{duration}}',
  leaveNow: 'Partez maintenant',
  tooLateToWalk: 'Trop juste à pied',
  busOnItsWay: 'Navette en route',
  liveFailed: 'Le direct est indisponible',
  noticeSummary: '{{noticeCount}} infos trafic · {{text}}',
  removed: {
    line: 'Cette ligne ne circule plus',
    stop: 'Cet arrêt n’est plus desservi',
    message: 'Les horaires viennent de changer.',
  },
  spoken: {
    direction: 'Ligne {{name}} vers {{headsign}}',
    inOneMinute: 'dans 1 minute',
    inMinutes: 'dans {{minutes}} minutes',
  },
};
