import { Counter } from 'prom-client';

import type { Push } from './pushes';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import type { PushMessage, PushResult } from '../push/messages';

/** Sends once, counts the outcome and deletes a dead token. It never rejects. */
export type PushDispatcher = (push: Push) => Promise<PushResult>;

/** Compares the token, since the phone may have replaced it in the meantime. */
async function deleteToken(database: Database, { trackingId, token }: PushMessage): Promise<void> {
  await database
    .updateTable('trackings')
    .set(({ fn, val }) => ({
      push_token: fn('nullif', ['push_token', val(token)]),
      live_activity_token: fn('nullif', ['live_activity_token', val(token)]),
    }))
    .where('id', '=', trackingId)
    .execute();
}

export function createPushDispatcher(context: AppContext): PushDispatcher {
  const { database, pushSenders, clock, logger, metricsRegistry } = context;
  const pushCounter = new Counter({
    name: 'tukki_pushes_total',
    help: 'Push attempts by outcome: sent, unavailable, rejected or dead_token',
    labelNames: ['platform', 'kind', 'outcome'],
    registers: [metricsRegistry],
  });

  return async ({ platform, message }) => {
    const { kind } = message;
    const result: PushResult = (await pushSenders[platform]?.send(message, clock.getNowMs())) ?? {
      outcome: 'rejected',
      reason: 'no credentials are configured',
    };
    pushCounter.inc({ platform, kind, outcome: result.outcome });
    if (result.outcome !== 'sent') {
      // During a provider outage, hundreds of updates fail every second.
      logger[kind === 'update' ? 'debug' : 'warn']({ platform, kind, ...result }, 'push failed');
    }
    if (result.outcome === 'dead_token') {
      await deleteToken(database, message).catch((error) =>
        logger.error({ err: error }, 'token deletion failed'),
      );
    }
    return result;
  };
}
