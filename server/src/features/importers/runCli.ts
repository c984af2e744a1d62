import { MS_PER_SECOND } from '@tukki/transit';
import { Command, Option } from 'commander';
import { resolve } from 'node:path';

import { importAccreditations, revokeAccreditations } from './accreditations';
import { importAirportTrips, removeAirportTrips } from './airportTrips';
import { importFaq, importNotices } from './content';
import { DATE_ORDERS } from './csv/dateTimeFields';
import { exportAirportTrips } from './exportAirportTrips';
import { getStatus } from './getStatus';
import { type GtfsOptions, importGtfs } from './gtfs/importGtfs';
import { ImportError } from './importErrors';
import { listDirections } from './listDirections';
import { type ImportContext, type ImportOptions, runImport } from './runImport';
import { importTimetable } from './timetable/importTimetable';
import type { Clock } from '../../common/clock';
import type { Config } from '../../config';
import type { DatabaseConnection } from '../../database/connection';

/** An import that ends sooner prints no progress. */
const PROGRESS_INTERVAL_MS = MS_PER_SECOND;

export interface CliEnvironment extends DatabaseConnection {
  config: Pick<Config, 'ACCREDITATION_HASH_KEY'>;
  clock: Clock;
}

interface CliDependencies {
  /** Called once the arguments are valid, so that `--help` needs no database. */
  openEnvironment: () => Promise<CliEnvironment>;
  output: Pick<Console, 'log' | 'error'>;
}

type CommandOptions = Pick<ImportOptions, 'dryRun' | 'dateOrder'> & GtfsOptions;
type Importer = (path: string, context: ImportContext, options: GtfsOptions) => Promise<string[]>;

/** `npm run` moves to the package's directory, and leaves the caller's in INIT_CWD. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function createProgressReporter(
  clock: Clock,
  output: CliDependencies['output'],
): ImportOptions['reportProgress'] {
  let lastReportMs = clock.getNowMs();
  return (message) => {
    if (clock.getNowMs() - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastReportMs = clock.getNowMs();
    output.error(`${message}…`);
  };
}

function createProgram({ openEnvironment, output }: CliDependencies): Command {
  const program = new Command('cli').description('The operations CLI; see docs/operations.md.');

  async function printResult(run: (options: ImportOptions) => Promise<string[]>): Promise<void> {
    const { database, pool, config, clock } = await openEnvironment();
    const lines = await run({
      database,
      accreditationHashKey: config.ACCREDITATION_HASH_KEY,
      nowMs: clock.getNowMs(),
      reportProgress: createProgressReporter(clock, output),
    }).finally(() => pool.end());
    output.log(lines.join('\n'));
  }

  function addFileCommand(usage: string, description: string, importer: Importer): Command {
    return program
      .command(usage)
      .description(description)
      .addOption(
        new Option('--date-order <order>', 'how to read a date such as 03/11/2026').choices(
          DATE_ORDERS,
        ),
      )
      .action((path: string, { dryRun, dateOrder, ...gtfsOptions }: CommandOptions) =>
        printResult(async (options) => {
          const lines = await runImport({ ...options, dryRun, dateOrder }, (context) =>
            importer(resolvePath(path), context, gtfsOptions),
          );
          return dryRun ? [...lines, 'Dry run: nothing was changed.'] : lines;
        }),
      );
  }

  function addImport(usage: string, description: string, importer: Importer): Command {
    return addFileCommand(usage, description, importer).option(
      '--dry-run',
      'validate and print the changes without applying them',
    );
  }

  addImport('import-timetable <directory>', 'replace the timetable from CSV', importTimetable);
  addImport('import-gtfs <zip-or-directory>', 'replace the timetable from GTFS', importGtfs)
    .option('--assume-event-time-zone', 'read the times as event time, whatever the time zone')
    .option('--geolocated-line-ids <ids>', 'route ids with trackers, comma-separated, or "all"')
    .option('--venues-file <file>', 'a CSV file that links stops to venues', resolvePath);
  addImport('import-accreditations <file>', 'add accreditation numbers', importAccreditations);
  addImport(
    'revoke-accreditations <file>',
    'revoke numbers and sign them out',
    revokeAccreditations,
  );
  addImport('import-airport-trips <file>', 'add or update airport trips', importAirportTrips);
  addImport('remove-airport-trips <file>', 'remove airport trips', removeAirportTrips);
  addFileCommand(
    'export-airport-trips <file>',
    'print the file with confirmations',
    exportAirportTrips,
  );
  addImport('import-faq <file>', 'replace the FAQ', importFaq);
  addImport('import-notices <file>', 'replace the service notices', importNotices);
  program
    .command('get-status')
    .description('print days covered, silent trackers and unconfirmed airport trips')
    .action(() => printResult(getStatus));
  program
    .command('list-directions')
    .description('print the line and direction ids that trackers report')
    .action(() => printResult(listDirections));
  return program;
}

/** Runs one command and returns its exit code. Failures other than refused input are thrown. */
export async function runCli(args: string[], dependencies: CliDependencies): Promise<number> {
  try {
    await createProgram(dependencies).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    dependencies.output.error(`${error.message}\nNothing was changed.`);
    return 1;
  }
}
