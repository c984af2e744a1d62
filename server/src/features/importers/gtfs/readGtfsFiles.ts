import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

import { BYTES_PER_MEGABYTE, checkFileSize, readInputFile } from '../csv/inputFile';
import { ImportError } from '../importErrors';

/** For the files that the import reads, together and uncompressed. */
const MAX_FEED_BYTES = 50 * BYTES_PER_MEGABYTE;
const MAX_ZIP_ENTRY_COUNT = 1000;

type BytesByFileName = Map<string, Uint8Array>;

function sumSizes(sizes: number[]): number {
  return sizes.reduce((sum, size) => sum + size, 0);
}

async function readDirectory(path: string, fileNames: string[]): Promise<BytesByFileName> {
  const presentNames = (await readdir(path)).filter((name) => fileNames.includes(name));
  const stats = await Promise.all(presentNames.map((name) => stat(join(path, name))));
  checkFileSize(path, sumSizes(stats.map(({ size }) => size)), MAX_FEED_BYTES);

  const files: BytesByFileName = new Map();
  for (const name of presentNames) {
    files.set(name, (await readInputFile(join(path, name), MAX_FEED_BYTES)).bytes);
  }
  return files;
}

/** yauzl fails an entry that inflates beyond its declared size, so the declared sizes suffice. */
async function readZip(path: string, fileNames: string[]): Promise<BytesByFileName> {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    if (zip.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new ImportError([`${path}: has over ${MAX_ZIP_ENTRY_COUNT} entries`]);
    }
    const entriesByName = new Map<string, yauzl.Entry>();
    for await (const entry of zip.eachEntry()) {
      // Compressing the feed's directory, rather than its files, puts them one level down.
      const name = basename(entry.fileName);
      if (entriesByName.has(name)) throw new ImportError([`${path}: holds ${name} twice`]);
      if (fileNames.includes(name)) entriesByName.set(name, entry);
    }
    const sizes = [...entriesByName.values()].map(({ uncompressedSize }) => uncompressedSize);
    checkFileSize(`${path}, uncompressed`, sumSizes(sizes), MAX_FEED_BYTES);

    const files: BytesByFileName = new Map();
    for (const [name, entry] of entriesByName) {
      files.set(name, await buffer(await zip.openReadStreamPromise(entry)));
    }
    return files;
  } finally {
    zip.close();
  }
}

/** Returns those of `fileNames` that the zip file or directory at `path` holds. */
export async function readGtfsFiles(path: string, fileNames: string[]): Promise<BytesByFileName> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats) throw new ImportError([`${path}: no such file or directory`]);
  if (stats.isDirectory()) return readDirectory(path, fileNames);
  return readZip(path, fileNames).catch((error: Error) => {
    if (error instanceof ImportError) throw error;
    throw new ImportError([`${path}: is not a readable zip file (${error.message})`]);
  });
}
