import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

const document = JSON.stringify(createOpenApiDocument(routes), null, 2);
writeFileSync(new URL('../openapi.json', import.meta.url), `${document}\n`);
