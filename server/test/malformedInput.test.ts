import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../src/http/pagination.js';
import { createPlace, createReviewer } from './support/factories.js';
import { createExampleRequest, operations, sendRequest } from './support/operations.js';
import { setUpTestServer } from './support/testServer.js';

setUpTestServer();

const TEXT_VALUES = [
  '',
  'a\u0000bcdef',
  "'; DROP TABLE place; --%_\\",
  '1e309',
  '-1',
  '9007199254740991',
  'x'.repeat(5000),
];
const JSON_VALUES = [...TEXT_VALUES, '\ud800abcdef', null, -1, 2 ** 31, 1e308, [], [[]], {}, true];
const CURSOR_VALUES = [
  'not-a-cursor',
  ...[null, [], {}, [1e308, 1e308], ['0000-01-01T00:00:00Z', crypto.randomUUID()], ['\u0000', '\u0000']].map(
    encodeCursor,
  ),
];
const MALFORMED_BODIES = [
  '{"a":',
  '['.repeat(50_000) + ']'.repeat(50_000),
  JSON.stringify({ a: 'x'.repeat(2_000_000) }),
];

/** Returns copies of `value` in which one leaf at a time is replaced by each of `replacements`. */
function replaceEachLeaf(value, replacements) {
  if (typeof value !== 'object' || value === null) {
    return replacements;
  }
  return Object.keys(value).flatMap(key =>
    replaceEachLeaf(value[key], replacements).map(replacement =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}

function createMalformedRequests(operation, placeId) {
  const valueByName = { id: placeId, bbox: '12,52,14,53', filters: '{}', includesOptionalFields: true };
  const request = createExampleRequest(operation, valueByName);
  const hasCursor = operation.parameters?.some(parameter => parameter.name === 'cursor');
  return [
    ...replaceEachLeaf(request.params, TEXT_VALUES).map(params => ({ ...request, params })),
    ...replaceEachLeaf(request.query, TEXT_VALUES).map(query => ({ ...request, query })),
    ...(hasCursor ? CURSOR_VALUES : []).map(cursor => ({ ...request, query: { ...request.query, cursor } })),
    ...(request.body ? [...replaceEachLeaf(request.body, JSON_VALUES), ...MALFORMED_BODIES] : []).map(
      body => ({ ...request, body }),
    ),
  ];
}

function isTypedReply({ status, type, body }) {
  return status < 400 || (status < 500 && (type === 'text/html' || body.error?.code !== undefined));
}

describe('malformed input', () => {
  const operationsWithInput = operations.filter(operation => operation.parameters || operation.requestBody);

  it.each(operationsWithInput)('$method $path never answers with a server error', async operation => {
    const user = await createReviewer();
    const failures = [];

    for (const request of createMalformedRequests(operation, (await createPlace()).id)) {
      const response = await sendRequest(user, operation, request);
      if (!isTypedReply(response)) {
        failures.push(`${response.status} ${JSON.stringify(request).slice(0, 300)}`);
      }
    }

    expect(failures).toEqual([]);
  });
});
