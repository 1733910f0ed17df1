// Generates the app's API types, limits, file types and permission table from server/openapi.json.
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTypescript, { astToString } from 'openapi-typescript';

const OUTPUT_DIRECTORY = 'src/shared/api/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate`.\n\n';

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const types = await openapiTypescript(document, { defaultNonNullable: false });
const declareConstant = (name, value) =>
  `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;

writeFileSync(`${OUTPUT_DIRECTORY}/schema.ts`, HEADER + astToString(types));
writeFileSync(
  `${OUTPUT_DIRECTORY}/rules.ts`,
  HEADER +
    declareConstant('fileTypes', document['x-file-types']) +
    declareConstant('limits', document['x-limits']) +
    declareConstant('permissions', document['x-permissions']),
);
