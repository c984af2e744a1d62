import { openDevEnvironment } from './environment';
import { runEntryPoint } from '../src/common/entryPoint';
import { runCli } from '../src/features/importers/runCli';

await runEntryPoint(async () => {
  const dependencies = { openEnvironment: openDevEnvironment, output: console };
  process.exitCode = await runCli(process.argv.slice(2), dependencies);
});
