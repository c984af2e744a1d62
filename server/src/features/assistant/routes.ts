import { runInNewContext } from 'node:vm';

import { answerQuestion } from './answerQuestion';
import { ASSISTANT_ENDPOINTS, EXTRACT_TOO_COMPLEX } from './schemas';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';
import { ProblemError } from '../../http/problems';

const ANSWER_TIMEOUT_MS = 2000;

/**
 * The client supplies the timetable, and a small but dense one can make the journey search run for
 * minutes. Only the timeout of `node:vm` interrupts synchronous code.
 */
function runWithTimeout<T>(compute: () => T): T {
  try {
    return runInNewContext('compute()', { compute }, { timeout: ANSWER_TIMEOUT_MS });
  } catch (error) {
    const isTimeout = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    throw isTimeout ? new ProblemError(EXTRACT_TOO_COMPLEX) : error;
  }
}

export function createAssistantRoutes({ clock }: AppContext): Route[] {
  return [
    createRoute(ASSISTANT_ENDPOINTS.askAssistant, ({ body }) =>
      runWithTimeout(() => answerQuestion(body, clock.getNowMs())),
    ),
  ];
}
