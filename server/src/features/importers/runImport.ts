import { sql } from 'kysely';

import type { DateOrder } from './csv/dateTimeFields';
import type { ParseContext } from './csv/parseCsv';
import { ErrorCollector } from './importErrors';
import type { Database } from '../../database/connection';

export interface ImportContext extends ParseContext {
  /** The import's transaction. */
  database: Database;
  accreditationHashKey: string;
  nowMs: number;
  dateOrder?: DateOrder;
}

export type ImportOptions = Omit<ImportContext, 'errors'> & { dryRun?: boolean };

/** Runs `apply` in one transaction, which an error or `dryRun` rolls back. */
export function runImport<T>(
  options: ImportOptions,
  apply: (context: ImportContext) => Promise<T>,
): Promise<T> {
  return options.database.transaction().execute(async (transaction) => {
    // Serialises imports, so that none invalidates what another has checked. Readers do not wait.
    await transaction.selectFrom('feed_revision').selectAll().forUpdate().execute();
    await sql`SAVEPOINT before_import`.execute(transaction);
    const result = await apply({ ...options, database: transaction, errors: new ErrorCollector() });
    if (options.dryRun) await sql`ROLLBACK TO SAVEPOINT before_import`.execute(transaction);
    return result;
  });
}
