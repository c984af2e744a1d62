import { Router } from 'express';
import type { Logger } from 'pino';

import { createApnsPayload, type ApnsPayload } from '../../src/features/push/apnsPayload';
import type { PushSender, PushSenders } from '../../src/features/push/messages';

const MAX_RECORD_COUNT = 500;

interface PushRecord {
  sequence: number;
  token: string;
  payload: ApnsPayload;
}

/**
 * Stands in for APNs and FCM. The senders log each push, and `router` serves its APNs payload at
 * `GET /dev/pushes?token=…&after=<sequence>`, which the app's dev entry polls.
 */
export function createDevPush(logger: Logger): { pushSenders: PushSenders; router: Router } {
  let records: PushRecord[] = [];
  // Starts at the real time, so that it keeps increasing across restarts.
  let sequence = Date.now();

  const sender: PushSender = {
    async send(message, nowMs) {
      const { kind, token, trackingId } = message;
      const record = { sequence: ++sequence, token, payload: createApnsPayload(message, nowMs) };
      records = [...records, record].slice(-MAX_RECORD_COUNT);
      logger.info({ kind, trackingId, alert: record.payload.aps.alert }, 'dev push');
      return { outcome: 'sent' };
    },
    close: () => Promise.resolve(),
  };

  const router = Router().get('/dev/pushes', (request, response) => {
    const tokens = [request.query.token].flat();
    const afterSequence = Number(request.query.after ?? 0);
    response
      .setHeader('Cache-Control', 'no-store')
      .json(
        records.filter(
          (record) => record.sequence > afterSequence && tokens.includes(record.token),
        ),
      );
  });
  return { pushSenders: { ios: sender, android: sender }, router };
}
