import { getOrCreate } from '@tukki/transit';
import type { Request, Response } from 'express';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Below this size the `Content-Encoding` header costs about what compression saves. */
const MIN_COMPRESSED_BYTES = 200;
const ETAG_LENGTH = 16;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const COMPRESSORS = {
  br: (content: Buffer) => promisify(brotliCompress)(content, BROTLI_OPTIONS),
  gzip: (content: Buffer) => promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
};
type Encoding = keyof typeof COMPRESSORS;
/** In order of preference. */
const ENCODINGS: Encoding[] = ['br', 'gzip'];

/** A response body that is serialised once, and compressed at most once for each encoding. */
export class PreparedBody<T> {
  /** Depends on the content alone, so it is equal across processes and restarts. */
  readonly etag: string;
  private readonly content: Buffer;
  private readonly compressedContents = new Map<Encoding, Promise<Buffer>>();

  constructor(
    readonly value: T,
    private readonly contentType = 'application/json',
  ) {
    this.content = Buffer.from(typeof value === 'string' ? value : JSON.stringify(value));
    this.etag = `W/"${hash('sha256', this.content, 'base64url').slice(0, ETAG_LENGTH)}"`;
  }

  async send(request: Request, response: Response): Promise<void> {
    const encoding =
      this.content.length >= MIN_COMPRESSED_BYTES &&
      ENCODINGS.find((candidate) => request.acceptsEncodings(candidate));
    const content = encoding ? await this.compress(encoding) : this.content;
    if (encoding) response.setHeader('Content-Encoding', encoding);
    response.setHeader('Content-Type', this.contentType);
    response.setHeader('Content-Length', content.length);
    response.end(content);
  }

  private compress(encoding: Encoding): Promise<Buffer> {
    return getOrCreate(this.compressedContents, encoding, () =>
      COMPRESSORS[encoding](this.content),
    );
  }
}
