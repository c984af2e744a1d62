import { ENGLISH_CASES } from './englishCases';
import { COAST_NETWORK } from './network';
import type { QuestionSet } from '../evaluation';
import { FRENCH_CASES } from './frenchCases';

export default {
  network: COAST_NETWORK,
  cases: [...ENGLISH_CASES, ...FRENCH_CASES],
} satisfies QuestionSet;
