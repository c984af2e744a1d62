import { MS_PER_SECOND } from '@tukki/transit';

import { evaluateAllTrackings } from './evaluator';
import { createTaskList } from './jobs';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createUpdater } from './updater';
import { startPeriodicTask, type BackgroundTask } from '../../common/backgroundTask';
import type { AppContext } from '../../context';
import { startJobQueue } from '../push/jobQueue';
import { PLATFORMS, type Platform } from '../push/messages';

const EVALUATION_INTERVAL_MS = MS_PER_SECOND;
const UPDATE_BATCH_INTERVAL_MS = 200;

function startUpdater(context: ServiceContext, platform: Platform): BackgroundTask {
  const updater = createUpdater(context, platform);
  const task = startPeriodicTask({
    name: `update ${platform} live activities`,
    intervalMs: UPDATE_BATCH_INTERVAL_MS,
    logger: context.logger,
    run: updater.sendBatch,
  });
  return {
    async stop() {
      await task.stop();
      await updater.waitForPending();
    },
  };
}

/** Evaluates trackings and sends their pushes. Stopping it also closes the push senders. */
export function startTrackingService(appContext: AppContext): BackgroundTask {
  const context = createServiceContext(appContext);
  const { pushSenders, logger } = context;
  const platforms = PLATFORMS.filter((platform) => pushSenders[platform]);
  const tasks = [
    startPeriodicTask({
      name: 'evaluate trackings',
      intervalMs: EVALUATION_INTERVAL_MS,
      logger,
      run: () => evaluateAllTrackings(context),
    }),
    startJobQueue(context, createTaskList(context)),
    ...platforms.map((platform) => startUpdater(context, platform)),
  ];

  return {
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
      await Promise.all(platforms.map((platform) => pushSenders[platform]?.close()));
    },
  };
}
