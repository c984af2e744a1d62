import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { ImportError } from '../importErrors';

export const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_SPREADSHEET_BYTES = 10 * BYTES_PER_MEGABYTE;

export interface InputFile {
  fileName: string;
  bytes: Uint8Array;
}

export function checkFileSize(fileName: string, byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  throw new ImportError([
    `${fileName}: ${megabytes} MB is over the limit of ${maxByteCount / BYTES_PER_MEGABYTE} MB`,
  ]);
}

export async function readInputFile(
  path: string,
  maxByteCount = MAX_SPREADSHEET_BYTES,
): Promise<InputFile> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new ImportError([`${path}: no such file`]);
  const fileName = basename(path);
  checkFileSize(fileName, stats.size, maxByteCount);
  return { fileName, bytes: await readFile(path) };
}
