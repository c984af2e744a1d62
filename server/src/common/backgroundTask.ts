import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface BackgroundTask {
  /** Resolves once the work in progress has finished. */
  stop: () => Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  logger: Logger;
  run: () => Promise<unknown>;
}

/** Calls `run` at once and then repeatedly. A failed run is logged and does not end the task. */
export function startPeriodicTask(options: PeriodicTaskOptions): BackgroundTask {
  const { name, intervalMs, logger, run } = options;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await run().catch((error) => logger.error({ err: error, task: name }, 'task failed'));
      // The timer rejects only on abort, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilAborted();
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
