import { spawnSync } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

import { writeInputFile } from './features/importers/testing/files';
import { createTemporaryDatabase } from './testing/postgres';
import { useTestDatabase } from './testing/testDatabase';
import { TEST_ENVIRONMENT } from './testing/testEnvironment';

const testDatabase = useTestDatabase();

function runCliProcess(args: string[], environment: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...args], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...TEST_ENVIRONMENT, DATABASE_URL: testDatabase.url, ...environment },
    encoding: 'utf8',
  });
}

it('resolves a relative path from the directory in which npm was run', () => {
  const path = writeInputFile('accreditation_number\nRIDER001');

  const result = runCliProcess(['import-accreditations', basename(path)], {
    INIT_CWD: dirname(path),
  });

  expect(result).toMatchObject({ status: 0, stdout: 'Accreditations: 1 added, 0 unchanged\n' });
});

it('exits with 1 on refused input', () => {
  const result = runCliProcess(['import-faq', '/missing/faq.csv'], {});

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('/missing/faq.csv: no such file\nNothing was changed.'),
  });
});

it('asks for the migrations on a new database', async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const result = runCliProcess(['get-status'], { DATABASE_URL: url });

  expect(result.stderr).toContain('Run `npm run migrate` first.');
});
