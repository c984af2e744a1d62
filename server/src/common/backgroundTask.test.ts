import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startPeriodicTask } from './backgroundTask';
import { createLogger } from './logger';

const TASK_OPTIONS = { name: 'test', intervalMs: 1, logger: createLogger('silent') };

it('runs again after a failure', async () => {
  const run = vi.fn().mockRejectedValue(new Error('failed'));

  onTestFinished(startPeriodicTask({ ...TASK_OPTIONS, run }).stop);

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
});

it('stops only once the run in progress has finished', async () => {
  let isFinished = false;
  const run = async () => {
    await setImmediate();
    isFinished = true;
  };

  await startPeriodicTask({ ...TASK_OPTIONS, run }).stop();

  expect(isFinished).toBe(true);
});
