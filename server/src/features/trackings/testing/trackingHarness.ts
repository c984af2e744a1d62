import { Logger, runOnce } from 'graphile-worker';

import { createApproachReport, createTrackingRequest } from './requests';
import { createTestTimetable, replaceTimetable } from '../../../testing/fixtures';
import { createTestClock, startTestApp } from '../../../testing/testApp';
import type { TestDatabase } from '../../../testing/testDatabase';
import { PLATFORMS, type PushMessage, type PushResult } from '../../push/messages';
import { getTestDateTime } from '../../vehicles/testing/positions';
import { evaluateAllTrackings } from '../evaluator';
import { createTaskList } from '../jobs';
import type { TrackingRequest } from '../schemas';
import { createServiceContext } from '../serviceContext';
import { createUpdater } from '../updater';

export type TrackingHarness = Awaited<ReturnType<typeof startTrackingHarness>>;

/** Records the messages that it accepts. Each entry of `failures` fails one message instead. */
function createRecordingSender() {
  const messages: PushMessage[] = [];
  const failures: Partial<Record<PushMessage['kind'], PushResult[]>> = {};
  async function send(message: PushMessage): Promise<PushResult> {
    const failure = failures[message.kind]?.shift();
    if (!failure) messages.push(message);
    return failure ?? { outcome: 'sent' };
  }
  return { messages, failures, send, close: async () => {} };
}

/** Serves the test timetable at 10:02 with a signed-in rider. The test runs each background step. */
export async function startTrackingHarness(testDatabase: TestDatabase) {
  const { database, pool } = testDatabase;
  await replaceTimetable(database, createTestTimetable());
  const sender = createRecordingSender();
  const clock = createTestClock(getTestDateTime('10:02:00'));
  const appOptions = { clock, pushSenders: { ios: sender, android: sender } };
  const app = await startTestApp(testDatabase, appOptions);
  const rider = await app.signIn();
  let context = createServiceContext(app.context);

  const evaluateTrackings = () => evaluateAllTrackings(context);
  const runJobs = () =>
    runOnce(
      { pgPool: pool, noHandleSignals: true, logger: new Logger(() => () => {}) },
      createTaskList(context),
    );

  /** Sets the clock to `time`, then evaluates and sends everything that is due. */
  async function runAt(time: string) {
    clock.set(getTestDateTime(time));
    await evaluateTrackings();
    await runJobs();
    for (const updater of PLATFORMS.map((platform) => createUpdater(context, platform))) {
      await updater.sendBatch();
      await updater.waitForPending();
    }
  }

  async function postPosition(time: string, etaSeconds: number, overrides = {}) {
    clock.set(getTestDateTime(time));
    const positions = [createApproachReport(time, etaSeconds, overrides)];
    await app.operations
      .post('/operations/vehicle-positions')
      .send({ positions })
      .expect(200, { acceptedCount: 1, rejected: [] });
  }

  const getMessages = <TKind extends PushMessage['kind']>(kind: TKind) =>
    sender.messages.filter(
      (message): message is PushMessage & { kind: TKind } => message.kind === kind,
    );

  return {
    app,
    rider,
    failures: sender.failures,
    evaluateTrackings,
    runJobs,
    runAt,
    postPosition,
    getMessages,
    getAlertTitles: () => getMessages('alert').map(({ text }) => text.title),
    getLatestProps: () => getMessages('update').at(-1)?.content.props,
    getRows: () => database.selectFrom('trackings').selectAll().execute(),
    /** Reports bus B1 `etaSeconds` before S2 at `time`, and runs the background steps. */
    async moveBus(time: string, etaSeconds: number, overrides = {}) {
      await postPosition(time, etaSeconds, overrides);
      await runAt(time);
    },
    async startTracking(overrides: Partial<TrackingRequest> = {}) {
      const request = createTrackingRequest(overrides);
      await rider.post('/trackings').send(request).expect(200);
      return request;
    },
    /** Later background steps run in a context that shares only the database with this one. */
    async restartServer() {
      context = createServiceContext((await startTestApp(testDatabase, appOptions)).context);
    },
  };
}
