import { writeFileSync } from 'node:fs';
import { railsOpenApiDocument } from '@crypto-naira/rails/openapi';
import { openApiDocument } from '../apps/api/src/http/openapi.js';

function publish(name, document) {
    writeFileSync(
        new URL(`../docs/${name}`, import.meta.url),
        `${JSON.stringify(document, null, 2)}\n`,
    );
}

publish('openapi.json', openApiDocument());
publish('rails-openapi.json', railsOpenApiDocument());
