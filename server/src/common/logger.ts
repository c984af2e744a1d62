import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps no other property: those of driver and HTTP client errors hold rows, bodies and tokens. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

/** Log errors under the `err` key, which is the one that is sanitised. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
