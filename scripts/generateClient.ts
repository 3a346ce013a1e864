/** Writes the app's API client, socket payload types and input limits from the OpenAPI file. */
import { readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { compile } from 'json-schema-to-typescript';
import { format, resolveConfig } from 'prettier';

import config from '../openapi.config.json';

interface JsonSchema {
  maxLength?: number;
  maxItems?: number;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const documentText = readFileSync(config.schemaFile, 'utf8');
// A title on each property would become a type alias of its own.
const schemas: Record<string, JsonSchema> = JSON.parse(documentText, (key, value) =>
  key === 'title' && typeof value === 'string' ? undefined : value,
).components.schemas;

function findLimit(property: JsonSchema): number | undefined {
  return property.maxLength ?? property.maxItems ?? property.anyOf?.map(findLimit).find(Boolean);
}

function buildLimitsSource(): string {
  const limits: Record<string, object> = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    for (const [propertyName, property] of Object.entries(schema.properties ?? {})) {
      const limit = findLimit(property);
      if (limit !== undefined) {
        limits[schemaName] = { ...limits[schemaName], [propertyName]: limit };
      }
    }
  }
  return `/** The maximum length of each bounded field, in code points or list items. */
export const MAX_LENGTHS = ${JSON.stringify(limits)} as const;`;
}

/** The socket payloads are the components that nothing refers to, which the client omits. */
function buildSocketTypesSource(): Promise<string> {
  const payloadReferences = Object.keys(schemas)
    .map((name) => `#/components/schemas/${name}`)
    .filter((reference) => !documentText.includes(`"${reference}"`));
  const titledSchemas = Object.entries(schemas).map(([title, schema]) => [
    title,
    { ...schema, title },
  ]);
  return compile(
    {
      anyOf: payloadReferences.map(($ref) => ({ $ref })),
      components: { schemas: Object.fromEntries(titledSchemas) },
    },
    'SocketPayload',
    { additionalProperties: false, bannerComment: '' },
  );
}

async function writeSource(filepath: string, source: string): Promise<void> {
  const header = `// Generated from ${config.schemaFile} by \`npm run generate:api\`.\n\n`;
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(header + source, options));
}

async function generateClient(): Promise<void> {
  await generateEndpoints(config);
  await writeSource('src/store/api/generatedLimits.ts', buildLimitsSource());
  await writeSource('src/store/api/generatedSocketTypes.ts', await buildSocketTypesSource());
}

void generateClient();
