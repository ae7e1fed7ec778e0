import { writeFileSync } from 'node:fs';
import { openApiDocument } from '../apps/api/src/openapi.js';

writeFileSync(
    new URL('../docs/openapi.json', import.meta.url),
    `${JSON.stringify(openApiDocument(), null, 2)}\n`,
);
