import { createPushDispatcher, type PushDispatcher } from './dispatcher';
import type { AppContext } from '../../context';
import { createFleetReader, type Fleet } from '../vehicles/fleetReader';

/** What the evaluator, the updater and the jobs of one process share. */
export interface ServiceContext extends AppContext {
  readFleet: () => Promise<Fleet>;
  sendPush: PushDispatcher;
}

export function createServiceContext(context: AppContext): ServiceContext {
  return {
    ...context,
    readFleet: createFleetReader(context),
    sendPush: createPushDispatcher(context),
  };
}
