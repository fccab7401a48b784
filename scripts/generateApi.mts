/** Writes the app's and the hub's API types and constants from server/openapi.json. */
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';

const OPENAPI_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORIES = ['../src/api/', '../hub/src/contract/'];
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const document: { 'x-constants': Record<string, unknown> } = JSON.parse(
  readFileSync(OPENAPI_URL, 'utf8'),
);
const constantsSource = Object.entries(document['x-constants'])
  .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`)
  .join('\n');
const typesSource = astToString(
  await generateTypes(OPENAPI_URL, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  }),
);

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  writeFileSync(new URL(`${outputDirectory}schema.d.ts`, import.meta.url), HEADER + typesSource);
  writeFileSync(
    new URL(`${outputDirectory}constants.ts`, import.meta.url),
    HEADER + constantsSource,
  );
}
