import { mkdirSync, writeFileSync } from 'node:fs';
import { openApiDocument } from '../server/src/routes/http/serving/openapi.ts';

mkdirSync('docs', { recursive: true });
writeFileSync('docs/openapi.json', `${JSON.stringify(openApiDocument(), null, 2)}\n`);
