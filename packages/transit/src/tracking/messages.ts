import type { Locale } from '../records';

/** The text that reaches a closed app. The server and the phone both compose it from here. */
export interface TrackingMessages {
  live: string;
  scheduled: string;
  arriving: string;
  departed: string;
  ended: string;
  minuteUnit: string;
  removedTitle: string;
  removedBody: string;
  formatHeadsign: (headsign: string) => string;
  formatAlertTitle: (lineName: string, minutes: number) => string;
  formatAlertBody: (stopName: string, clockTime: string, isLive: boolean) => string;
  formatStopTime: (stopName: string, clockTime: string) => string;
}

export const TRACKING_MESSAGES: Record<Locale, TrackingMessages> = {
  en: {
    live: 'Live',
    scheduled: 'Scheduled time',
    arriving: 'Arriving',
    departed: 'Departed',
    ended: 'Ended',
    minuteUnit: 'min',
    removedTitle: 'Your shuttle has changed',
    removedBody: 'It is no longer in the timetable, so tracking has stopped. Check the new times.',
    formatHeadsign: (headsign) => `To ${headsign}`,
    formatAlertTitle: (lineName, minutes) =>
      minutes === 0 ? `${lineName} is arriving` : `${lineName} arrives in ${minutes} min`,
    formatAlertBody: (stopName, clockTime, isLive) =>
      `Head to ${stopName}. ${isLive ? 'Expected' : 'Scheduled'} at ${clockTime}.`,
    formatStopTime: (stopName, clockTime) => `${clockTime} at ${stopName}`,
  },
  fr: {
    live: 'En direct',
    scheduled: 'Horaire prévu',
    arriving: 'Arrive',
    departed: 'Partie',
    ended: 'Terminé',
    minuteUnit: 'min',
    removedTitle: 'Votre navette a changé',
    removedBody: 'Elle ne figure plus aux horaires et le suivi est arrêté. Consultez les nouveaux.',
    formatHeadsign: (headsign) => `Vers ${headsign}`,
    formatAlertTitle: (lineName, minutes) =>
      minutes === 0 ? `${lineName} arrive` : `${lineName} arrive dans ${minutes}\u00a0min`,
    formatAlertBody: (stopName, clockTime, isLive) =>
      `Rejoignez l’arrêt ${stopName}. Passage ${isLive ? 'estimé' : 'prévu'} à ${clockTime}.`,
    formatStopTime: (stopName, clockTime) => `${clockTime} à l’arrêt ${stopName}`,
  },
};
