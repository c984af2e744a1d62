import { formatDateTime, getEventTimeMs, type PositionReport } from '@tukki/transit';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';
import { DEV_VARIABLES } from '../../server/dev/settings';

/** The demo network is seeded at this time, and each test's clock starts there. */
export const TEST_DATE = '2026-11-03';
const START_TIME = '10:00';

const SERVER_ARGUMENTS = ['--import', 'tsx', 'server/dev/main.ts'];
const CLI_ARGUMENTS = ['--import', 'tsx', 'server/dev/cli.ts'];

function getProcessOptions(databaseUrl: string, variables: Record<string, string> = {}) {
  // Only these variables are passed on, so a developer's push credentials never reach a test.
  const env = {
    PATH: process.env.PATH,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'info',
    ...variables,
  };
  return { cwd: ROOT_DIRECTORY, env: env as unknown as NodeJS.ProcessEnv };
}

export async function seedDatabase(databaseUrl: string) {
  await promisify(execFile)(
    process.execPath,
    [...SERVER_ARGUMENTS, '--no-serve'],
    getProcessOptions(databaseUrl, { DEV_START_TIME: `${TEST_DATE}T${START_TIME}` }),
  );
}

async function spawnServer(databaseUrl: string, hasSimulator: boolean) {
  const serverProcess = spawn(
    process.execPath,
    [...SERVER_ARGUMENTS, '--no-seed', ...(hasSimulator ? [] : ['--no-simulator'])],
    {
      ...getProcessOptions(databaseUrl, {
        HOST: '127.0.0.1',
        PORT: '0',
        DEV_START_TIME: `${TEST_DATE}T${START_TIME}`,
      }),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exitPromise = once(serverProcess, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      logLines.push(line);
      const match = /^API listening on .*:(\d+)$/.exec(line);
      if (match) resolve(match[1]!);
    });
    void exitPromise.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    async stop() {
      serverProcess.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Starts the dev server as its own process on `databaseUrl`. */
export async function startTestServer(databaseUrl: string, hasSimulator: boolean) {
  const server = await spawnServer(databaseUrl, hasSimulator);
  let clockOffsetMs = 0;

  /** Returns the parsed body; throws on a status other than 2xx. */
  async function sendRequest(
    method: string,
    path: string,
    { body, token }: { body?: unknown; token?: string } = {},
  ) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /** Moves the server's clock, which keeps running. `time` is `HH:MM` or `HH:MM:SS`. */
  async function setTime(time: string, date = TEST_DATE) {
    const nowMs = getEventTimeMs(date, time);
    await sendRequest('PUT', '/dev/clock', { body: { now: formatDateTime(nowMs) } });
    clockOffsetMs = nowMs - Date.now();
  }

  const getNowMs = () => Date.now() + clockOffsetMs;

  await setTime(START_TIME);
  return {
    ...server,
    sendRequest,
    setTime,
    getNowMs,

    /** Returns the token of a session apart from the app's. */
    async signIn(accreditationNumber: string): Promise<string> {
      const body = { accreditationNumber };
      return (await sendRequest('POST', '/auth/accreditation', { body })).token;
    },

    /** Reports positions as a tracker does. `timestamp` defaults to the server's time. */
    postPositions(reports: (Omit<PositionReport, 'timestamp'> & { timestamp?: string })[]) {
      const timestamp = formatDateTime(getNowMs());
      return sendRequest('POST', '/operations/vehicle-positions', {
        body: { positions: reports.map((report) => ({ timestamp, ...report })) },
        token: DEV_VARIABLES.OPERATIONS_API_KEY,
      });
    },

    /** Runs the operations CLI and returns its output. The server serves the result within 5 s. */
    async runCli(...cliArguments: string[]) {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        [...CLI_ARGUMENTS, ...cliArguments],
        getProcessOptions(databaseUrl),
      );
      return stdout;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
