import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DEV_VARIABLES } from '../../server/dev/settings';

const SERVER_ARGUMENTS = ['--import', 'tsx', 'server/dev/main.ts'];

const { values: options } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
const apiPort = process.env.PORT || DEV_VARIABLES.PORT;
const expoPort = process.env.RCT_METRO_PORT || '8081';

if (!existsSync('server/node_modules/.package-lock.json')) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix server" first.');
  process.exit(1);
}

// A step of its own, so that a database problem ends the run before Expo fills the terminal.
const preparation = spawnSync(
  process.execPath,
  [...SERVER_ARGUMENTS, '--no-serve', ...(options['no-seed'] ? ['--no-seed'] : [])],
  { stdio: 'inherit' },
);
if (preparation.status !== 0) process.exit(1);

console.log(`App: http://localhost:${expoPort}, or scan the QR code below with a phone`);
console.log(`API: http://localhost:${apiPort}\nCtrl-C stops both.\n`);
concurrently(
  [
    { command: `node ${SERVER_ARGUMENTS.join(' ')} --no-seed` },
    {
      // Metro serves the web build too. `--web` would open it, and crash where no browser can.
      command: `expo start dev --port ${expoPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // `raw` gives Expo the terminal, which its QR code and key commands need.
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => process.exit(1));
