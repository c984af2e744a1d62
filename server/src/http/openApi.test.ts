import { readFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { expect, it } from 'vitest';

import { createOpenApiDocument } from './openApi';
import { ENDPOINTS } from '../endpoints';

const DOCUMENT_URL = new URL('../../openapi.json', import.meta.url);
const TYPES_URL = new URL('../../../models/api.generated.ts', import.meta.url);
const HINT = 'run "npm run generate:api"';

it('has an openapi.json that matches the schemas', () => {
  const document = JSON.parse(readFileSync(DOCUMENT_URL, 'utf8'));

  expect(document, HINT).toEqual(createOpenApiDocument(ENDPOINTS));
});

it('has app types that match openapi.json', async () => {
  const types = COMMENT_HEADER + astToString(await generateTypes(DOCUMENT_URL));

  expect(readFileSync(TYPES_URL, 'utf8'), HINT).toBe(types);
});
