import {
  formatRange,
  getQuestionDay,
  joinWords,
  type LegDescription,
  type Messages,
  type QuestionParts,
} from './messages';

const QUESTION_OPENINGS = {
  next: 'Next shuttle',
  first: 'First shuttle',
  last: 'Last shuttle',
  timetable: 'Timetable',
  frequency: 'Frequency',
  duration: 'Travel time',
  route: 'Which shuttle',
  alight: 'Where do I get off',
  stopList: 'Stops',
};
const TIME_RELATIONS = { leave_at: 'after', leave_by: 'leaving before', arrive_by: 'arriving by' };
const MISSING_SERVICE_PERIODS = {
  today: 'today',
  tomorrow: 'tomorrow',
  remaining: 'for the rest of today or tomorrow',
  limit: 'for that time',
};
const ORDERS = { earliest: 'First', latest: 'Last' };
const UNDATED_HEADINGS = { earliest: 'Next departures', latest: 'Last departures by then' };

const disjunction = new Intl.ListFormat('en-GB', { type: 'disjunction' });
const conjunction = new Intl.ListFormat('en-GB');

function formatLine({ line, headsign }: LegDescription): string {
  // "Take 30 at 10:30" and "Take A" would not read as a line.
  return joinWords(/^(\d+|.)$/.test(line) && 'line', line, headsign && `(towards ${headsign})`);
}

function formatQuestion(parts: QuestionParts): string {
  const { intent, isPlural, line, origin, destination, timeLimit } = parts;
  const words = joinWords(
    intent === 'next' && isPlural ? 'Next shuttles' : QUESTION_OPENINGS[intent],
    line && `on line ${line}`,
    origin && `from ${origin}`,
    destination && `${intent === 'alight' && !origin ? 'for' : 'to'} ${destination}`,
    getQuestionDay(parts),
    timeLimit && `${TIME_RELATIONS[timeLimit.relation]} ${timeLimit.time}`,
  );
  return `${words}?`;
}

export const ENGLISH_MESSAGES: Messages = {
  prompts: {
    line: 'Which line?',
    origin: 'Which stop are you leaving from?',
    destination: 'Where are you going?',
    timeLimit: 'Which time do you mean?',
  },
  ambiguousStopPrompt: 'I know several stops with that name.',
  originOffer: 'Which stop are you leaving from? I’ll give you its times.',
  anyLineLabel: 'Try any line',
  moreRows: 'There are more. Ask again with a line or a destination.',
  stopsHeading: 'Stops, in order:',
  formatQuestion,
  formatSkippedWords: (words) =>
    `I didn’t understand ${disjunction.format(words.map((word) => `“${word}”`))}, so I went by the rest.`,
  formatLaterDayTime: (time, dayOffset) =>
    `${time} ${dayOffset === 1 ? 'tomorrow' : 'the day after tomorrow'}`,
  formatAfterMidnight: (time) => `${time} (after midnight)`,
  formatAlreadyLeft: (time) => `${time} (already left)`,
  formatWithArrival: (time, arrivalTime) => `${time} (arrives ${arrivalTime})`,
  formatRide: ({ line, destination, origin }) =>
    joinWords(line, origin && `from ${origin}`, `to ${destination}`),
  formatRow: (label, value) => `${label}: ${value}`,
  formatDeparturesHeading: ({ order, day, origin }) =>
    `${joinWords(day ? `${ORDERS[order]} departures ${day}` : UNDATED_HEADINGS[order], origin && `from ${origin}`)}:`,
  formatJourneyHeading: (order, day) => `${ORDERS[order]} shuttle ${day}:`,
  formatSummaryHeading: (day, origin) =>
    `${joinWords('Timetable for', day, origin && `from ${origin}`)}:`,
  formatBoarding: (leg, isAlternative) =>
    `${isAlternative ? 'Or take' : 'Take'} ${formatLine(leg)} at ${leg.departureTime} from ${leg.origin}.`,
  formatChange: (first, second) =>
    `Change at ${first.destination} (${first.arrivalTime}) to ${formatLine(second)} at ${second.departureTime}.`,
  formatAlighting: (leg) => `Get off at ${leg.destination} at ${leg.arrivalTime}.`,
  formatPastLeg: (leg) => `${leg.line} already left ${leg.origin} at ${leg.departureTime}.`,
  formatJourneyDuration: (minutes) => `That’s ${minutes} min in all.`,
  formatRideDuration: (minutes) => `${formatRange(minutes, 'to')} ride`,
  formatService: (firstTime, lastTime, headwayMin) =>
    `${firstTime} to ${lastTime}, every ${formatRange(headwayMin, 'to')}`,
  formatSingleDeparture: (time) => `one departure, at ${time}`,
  formatDestinationStop: (lines, stop, isAlternative) =>
    `${isAlternative ? 'Or take' : 'Take'} ${disjunction.format(lines)} and get off at ${stop}.`,
  formatLinesAtStop: (lines, stop) =>
    `${conjunction.format(lines)} ${lines.length > 1 ? 'stop' : 'stops'} at ${stop}.`,
  formatMissingService: ({ line, origin, destination, period }) =>
    `${joinWords('I found no', line, 'shuttle', origin && `from ${origin}`, destination && `to ${destination}`, MISSING_SERVICE_PERIODS[period])}.`,
};
