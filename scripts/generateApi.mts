/** Writes the `src/api/generated*` files from `server/openapi.json`. */
import { readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  [keyword: string]: unknown;
}

interface Operation {
  operationId: string;
  parameters?: { name: string; in: string }[];
  'x-anonymous'?: boolean;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  'x-entry-instruction-pattern': string;
  components: { schemas: Record<string, Schema> };
}

type Route = Operation & { path: string; method: string };

const SCHEMA_FILE = 'server/openapi.json';
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`. Do not edit.\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

const openApi: OpenApiDocument = JSON.parse(await readFile(SCHEMA_FILE, 'utf8'));
const routes: Route[] = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ ...operation, path, method })),
);

function capitalize(name: string): string {
  return name[0].toUpperCase() + name.slice(1);
}

function isPaged({ method, parameters }: Route): boolean {
  return method === 'get' && (parameters ?? []).some(parameter => parameter.name === 'cursor');
}

/** zod gives every integer the safe-integer range, which is not a rule of the product. */
function isLimit([keyword, value]: [string, unknown]): boolean {
  return LIMIT_KEYWORDS.includes(keyword) && Math.abs(Number(value)) !== Number.MAX_SAFE_INTEGER;
}

function getLimits(schema: Schema): object {
  const variantLimits = (schema.anyOf ?? []).map(getLimits);
  const ownLimits = Object.fromEntries(Object.entries(schema).filter(isLimit));
  return Object.assign(ownLimits, ...variantLimits, getLimitsByName(schema.properties ?? {}));
}

function getLimitsByName(schemas: Record<string, Schema>): object {
  return Object.fromEntries(
    Object.entries(schemas)
      .map(([name, schema]) => [name, getLimits(schema)] as const)
      .filter(([, limits]) => Object.keys(limits).length > 0),
  );
}

function renderLimits(): string {
  return `export const limits = ${JSON.stringify(getLimitsByName(openApi.components.schemas))} as const;`;
}

function renderAnonymousEndpoints(): string {
  const names = routes
    .filter(route => route['x-anonymous'])
    .flatMap(route => [route.operationId, ...(isPaged(route) ? [`${route.operationId}Pages`] : [])]);
  return `export const ANONYMOUS_ENDPOINTS: readonly string[] = ${JSON.stringify(names)};`;
}

function renderPagedEndpoint({ operationId, path, parameters = [] }: Route): string {
  const type = `Api.${capitalize(operationId)}Api`;
  const pathNames = parameters.filter(parameter => parameter.in === 'path').map(({ name }) => name);
  const url = path.replace(/\{(\w+)\}/g, '$${encodeURIComponent($1)}');
  return `${operationId}Pages: build.infiniteQuery<${type}Response, Omit<${type}Arg, 'cursor'>, string | null>({
    infiniteQueryOptions: CURSOR_PAGING,
    query: ({ queryArg: { ${[...pathNames, '...params'].join(', ')} }, pageParam }) => ({
      url: \`${url}\`,
      params: { ...params, cursor: pageParam },
    }),
  }),`;
}

/** The RTK generator has no infinite queries, so each list with a `cursor` gets one here. */
function renderPagedApi(): string {
  const pagedRoutes = routes.filter(isPaged);
  const hookNames = pagedRoutes.map(route => `use${capitalize(route.operationId)}PagesInfiniteQuery`);
  return `import * as Api from './generatedApi';
    import { CURSOR_PAGING } from './paging';

    export const pagedApi = Api.api.injectEndpoints({
      endpoints: build => ({ ${pagedRoutes.map(renderPagedEndpoint).join('\n')} }),
    });

    export const { ${hookNames.join(', ')} } = pagedApi;`;
}

function renderEntryInstructionPattern(): string {
  return `export const ENTRY_INSTRUCTION_PATTERN = ${JSON.stringify(openApi['x-entry-instruction-pattern'])};`;
}

async function renderApi(): Promise<string> {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
    useUnknown: true,
    // An anonymous operation only reads, also when it uses POST for a large argument.
    endpointOverrides: routes
      .filter(route => route['x-anonymous'])
      .map(route => ({ pattern: route.operationId, type: 'query' })),
  });
  return String(source);
}

async function writeSource(fileName: string, source: string): Promise<void> {
  const filepath = `src/api/${fileName}`;
  await writeFile(filepath, await format(HEADER + source, { ...(await resolveConfig(filepath)), filepath }));
}

await writeSource('generatedApi.ts', await renderApi());
await writeSource('generatedPagedApi.ts', renderPagedApi());
await writeSource('generatedAnonymousEndpoints.ts', renderAnonymousEndpoints());
await writeSource('generatedEntryInstructionPattern.ts', renderEntryInstructionPattern());
await writeSource('generatedLimits.ts', renderLimits());
