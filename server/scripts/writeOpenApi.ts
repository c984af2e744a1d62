import { writeFileSync } from 'node:fs';

import { ENDPOINTS } from '../src/endpoints';
import { createOpenApiDocument } from '../src/http/openApi';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(ENDPOINTS), null, 2)}\n`,
);
