import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes);
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
