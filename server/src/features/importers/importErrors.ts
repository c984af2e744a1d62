/** The row that a record was read from. Rows are numbered as a spreadsheet numbers them. */
export interface RowLocation {
  fileName: string;
  rowNumber: number;
}

export type Located<T> = T & { location: RowLocation };

/** Input that an import refuses. The CLI prints `messages` and exits with status 1. */
export class ImportError extends Error {
  constructor(readonly messages: readonly string[]) {
    super(messages.join('\n'));
    this.name = 'ImportError';
  }
}

const MAX_QUOTED_VALUE_LENGTH = 60;

function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_VALUE_LENGTH;
  return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : value);
}

/** Collects the errors of one import, so that a single run reports them all. */
export class ErrorCollector {
  private readonly messages: string[] = [];

  add(message: string): void {
    this.messages.push(message);
  }

  addRowError({ fileName, rowNumber }: RowLocation, reason: string): void {
    this.add(`${fileName} row ${rowNumber}: ${reason}`);
  }

  addCellError(location: RowLocation, column: string, value: string, reason: string): void {
    this.addRowError(location, `${column} ${quoteValue(value)} ${reason}`);
  }

  /** Reports each record whose key an earlier record has. */
  checkUnique<T>(records: Located<T>[], column: string, getKey: (record: T) => string): void {
    const firstRowNumbers = new Map<string, number>();
    for (const record of records) {
      const key = getKey(record);
      const firstRowNumber = firstRowNumbers.get(key);
      if (firstRowNumber === undefined) firstRowNumbers.set(key, record.location.rowNumber);
      else this.addCellError(record.location, column, key, `is also in row ${firstRowNumber}`);
    }
  }

  /** Stops the import, for an error after which validation cannot continue. */
  throwWith(message: string): never {
    throw new ImportError([...this.messages, message]);
  }

  throwIfAny(): void {
    if (this.messages.length > 0) throw new ImportError(this.messages);
  }
}
