import {
  formatRange,
  getQuestionDay,
  joinWords,
  type LegDescription,
  type Messages,
  type QuestionParts,
} from './messages';

const QUESTION_OPENINGS = {
  next: 'Prochaine navette',
  first: 'Première navette',
  last: 'Dernière navette',
  timetable: 'Horaires',
  frequency: 'Fréquence',
  duration: 'Durée du trajet',
  route: 'Quelle navette',
  alight: 'Où descendre',
  stopList: 'Arrêts',
};
const TIME_RELATIONS = {
  leave_at: 'après',
  leave_by: 'en partant avant',
  arrive_by: 'pour arriver avant',
};
const DAYS = { tonight: 'cette nuit', today: 'aujourd’hui', tomorrow: 'demain' };
const MISSING_SERVICE_PERIODS = {
  ...DAYS,
  remaining: 'd’ici demain soir',
  limit: 'pour cette heure',
};
const DATED_HEADINGS = { earliest: 'Premiers départs', latest: 'Derniers départs' };
const UNDATED_HEADINGS = {
  earliest: 'Prochains départs',
  latest: 'Derniers départs avant cette heure',
};

const disjunction = new Intl.ListFormat('fr', { type: 'disjunction' });
const conjunction = new Intl.ListFormat('fr');

function formatLine({ line, headsign }: LegDescription): string {
  return joinWords(`la ${line}`, headsign && `(direction ${headsign})`);
}

function formatQuestion(parts: QuestionParts): string {
  const { intent, isPlural, line, origin, destination, timeLimit } = parts;
  const day = getQuestionDay(parts);
  const words = joinWords(
    intent === 'next' && isPlural ? 'Prochaines navettes' : QUESTION_OPENINGS[intent],
    line && `sur la ligne ${line}`,
    origin && `depuis ${origin}`,
    destination && `pour ${destination}`,
    day && DAYS[day],
    timeLimit && `${TIME_RELATIONS[timeLimit.relation]} ${timeLimit.time}`,
  );
  return `${words}\u00a0?`;
}

export const FRENCH_MESSAGES: Messages = {
  prompts: {
    line: 'Quelle ligne\u00a0?',
    origin: 'De quel arrêt partez-vous\u00a0?',
    destination: 'Où allez-vous\u00a0?',
    timeLimit: 'De quelle heure parlez-vous\u00a0?',
  },
  ambiguousStopPrompt: 'Plusieurs arrêts portent ce nom.',
  originOffer: 'De quel arrêt partez-vous\u00a0? Je vous donne ses horaires.',
  anyLineLabel: 'Essayer toutes les lignes',
  moreRows: 'Il y en a d’autres. Redemandez avec une ligne ou une destination.',
  stopsHeading: 'Les arrêts, dans l’ordre\u00a0:',
  formatQuestion,
  formatSkippedWords: (words) =>
    `Je n’ai pas compris ${conjunction.format(words.map((word) => `«\u00a0${word}\u00a0»`))}, je réponds au reste.`,
  formatLaterDayTime: (time, dayOffset) => `${time} ${dayOffset === 1 ? 'demain' : 'après-demain'}`,
  formatAfterMidnight: (time) => `${time} (après minuit)`,
  formatAlreadyLeft: (time) => `${time} (déjà partie)`,
  formatWithArrival: (time, arrivalTime) => `${time} (arrivée ${arrivalTime})`,
  formatRide: ({ line, destination, origin }) =>
    joinWords(line, origin && `depuis ${origin}`, `vers ${destination}`),
  formatRow: (label, value) => `${label}\u00a0: ${value}`,
  formatDeparturesHeading: ({ order, day, origin }) =>
    `${joinWords(day ? `${DATED_HEADINGS[order]} ${DAYS[day]}` : UNDATED_HEADINGS[order], origin && `depuis ${origin}`)}\u00a0:`,
  formatJourneyHeading: (order, day) =>
    `${order === 'earliest' ? 'Première' : 'Dernière'} navette ${DAYS[day]}\u00a0:`,
  formatSummaryHeading: (day, origin) =>
    `${joinWords('Horaires pour', DAYS[day], origin && `depuis ${origin}`)}\u00a0:`,
  formatBoarding: (leg, isAlternative) =>
    `${isAlternative ? 'Ou prenez' : 'Prenez'} ${formatLine(leg)} à ${leg.departureTime} à l’arrêt ${leg.origin}.`,
  formatChange: (first, second) =>
    `Changez à l’arrêt ${first.destination} (${first.arrivalTime}) pour ${formatLine(second)} à ${second.departureTime}.`,
  formatAlighting: (leg) => `Descendez à l’arrêt ${leg.destination} à ${leg.arrivalTime}.`,
  formatPastLeg: (leg) =>
    `La ${leg.line} a déjà quitté l’arrêt ${leg.origin} à ${leg.departureTime}.`,
  formatJourneyDuration: (minutes) => `Comptez ${minutes} min en tout.`,
  formatRideDuration: (minutes) => `${formatRange(minutes, 'à')} de trajet`,
  formatService: (firstTime, lastTime, headwayMin) =>
    `de ${firstTime} à ${lastTime}, toutes les ${formatRange(headwayMin, 'à')}`,
  formatSingleDeparture: (time) => `un seul départ, à ${time}`,
  formatDestinationStop: (lines, stop, isAlternative) =>
    `${isAlternative ? 'Ou prenez' : 'Prenez'} la ${disjunction.format(lines)} et descendez à l’arrêt ${stop}.`,
  formatLinesAtStop: (lines, stop) =>
    `L’arrêt ${stop} est desservi par ${conjunction.format(lines)}.`,
  formatMissingService: ({ line, origin, destination, period }) =>
    `${joinWords('Je ne trouve aucune navette', line, origin && `depuis ${origin}`, destination && `vers ${destination}`, MISSING_SERVICE_PERIODS[period])}.`,
};
