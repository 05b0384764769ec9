import { readFileSync } from 'node:fs';
import { createClient } from './testServer.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation of openapi.json, so that a test over them covers a new route without an edit. */
export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function createExample(reference, name, valueByName) {
  const schema = resolveSchema(reference);
  if (schema.format === 'uuid') {
    return valueByName.id;
  }
  if (schema.enum) {
    return schema.enum.includes(valueByName[name]) ? valueByName[name] : schema.enum[0];
  }
  if (name in valueByName) {
    return valueByName[name];
  }
  if (schema.anyOf || schema.oneOf) {
    return createExample((schema.anyOf ?? schema.oneOf)[0], name, valueByName);
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key) || valueByName.includesOptionalFields)
          .map(([key, property]) => [key, createExample(property, key, valueByName)]),
      );
    case 'array':
      return [createExample(schema.items, name, valueByName)];
    case 'string':
      return 'a'.repeat(schema.minLength || 3);
    case 'boolean':
      return schema.const ?? true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

/**
 * Builds a plausible request from the operation's schemas. `valueByName.id` fills every UUID, and its other
 * keys fill the parameters and fields of that name. Optional ones are sent with `includesOptionalFields`.
 */
export function createExampleRequest(operation, valueByName) {
  const createParameters = location =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter(parameter => parameter.in === location)
        .filter(({ required, name }) => required || (valueByName.includesOptionalFields && name !== 'cursor'))
        .map(({ name, schema }) => [name, createExample(schema, name, valueByName)]),
    );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return {
    params: createParameters('path'),
    query: createParameters('query'),
    body: bodySchema && createExample(bodySchema, 'body', valueByName),
  };
}

export function sendRequest(user, operation, { params, query, body }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = createClient(user)[operation.method](path).query(query);
  return body === undefined ? request : request.type('json').send(body);
}
