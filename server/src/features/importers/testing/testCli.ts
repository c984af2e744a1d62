import type { Clock } from '../../../common/clock';
import { connectDatabase } from '../../../database/connection';
import { createTestClock } from '../../../testing/testApp';
import type { TestDatabase } from '../../../testing/testDatabase';
import { TEST_ENVIRONMENT } from '../../../testing/testEnvironment';
import { selectFeed } from '../../feed/queries';
import { runCli } from '../runCli';

/** By default the clock stands at 2026-11-02T10:00Z. */
export function createTestCli(testDatabase: TestDatabase, clock: Clock = createTestClock()) {
  async function run(...args: string[]) {
    const stdout: string[] = [];
    const stderr: string[] = [];
    const exitCode = await runCli(args, {
      openEnvironment: async () => ({
        ...connectDatabase(testDatabase.url),
        config: TEST_ENVIRONMENT,
        clock,
      }),
      output: {
        log: (text: string) => stdout.push(...text.split('\n')),
        error: (text: string) => stderr.push(...text.split('\n')),
      },
    });
    return { exitCode, stdout, stderr };
  }

  return {
    run,
    /** Returns the printed lines; throws when the command fails. */
    async apply(...args: string[]) {
      const { exitCode, stdout, stderr } = await run(...args);
      if (exitCode !== 0) throw new Error(stderr.join('\n'));
      return stdout;
    },
    /** Returns the reported errors; throws when the command succeeds. */
    async getErrors(...args: string[]) {
      const { exitCode, stderr } = await run(...args);
      if (exitCode !== 1) throw new Error(`${args[0]} exited with ${exitCode}, expected 1`);
      return stderr.slice(0, -1);
    },
    getFeed: () => selectFeed(testDatabase.database, clock.getNowMs()),
  };
}
