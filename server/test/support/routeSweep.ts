import sql, { raw } from 'sql-template-tag';
import { createExampleRequest, operations, sendRequest } from './operations.js';
import { queryRows } from './testServer.js';

export const readOperations = operations.filter(
  operation => operation.method === 'get' || operation['x-anonymous'],
);
const writeOperations = operations.filter(operation => !readOperations.includes(operation));

function isDestructive({ method, path }) {
  return method === 'delete' || /sign-out|leave|withdraw|dismiss|blocks/.test(path);
}

function endsSession({ operationId }) {
  return ['signOut', 'deleteAccount'].includes(operationId);
}

/** Reads come first, then writes, then the writes that remove rows. Those that end the session are absent. */
export const sweptOperations = [
  ...readOperations,
  ...writeOperations.filter(operation => !isDestructive(operation)),
  ...writeOperations.filter(operation => isDestructive(operation) && !endsSession(operation)),
];

/** The UUID of every row that a route can address, from whichever tables exist. */
async function listAllIds() {
  const tables = await queryRows(sql`
    SELECT tablename FROM pg_tables JOIN pg_attribute ON attrelid = to_regclass(quote_ident(tablename))
    WHERE schemaname = 'public' AND attname = 'id' AND atttypid = 'uuid'::regtype
      AND tablename NOT IN ('session', 'media', 'audit_entry', 'subscription')`);
  const rows = await Promise.all(
    tables.map(({ tablename }) => queryRows(sql`SELECT id FROM ${raw(tablename)} ORDER BY id`)),
  );
  return [...new Set(rows.flat().map(row => row.id))];
}

function listRequests(operation, ids, variants) {
  const filters = operation.method === 'get' ? '{}' : {};
  const requests = ids.flatMap(id =>
    variants.map(variant =>
      createExampleRequest(operation, {
        ...variant,
        id,
        sourceIds: id,
        filters,
        excludedPlaceIds: undefined,
        cursor: undefined,
      }),
    ),
  );
  return [...new Map(requests.map(request => [JSON.stringify(request), request])).values()];
}

/** Sends each operation once for each row id and each of `variants`, which `createExampleRequest` reads. */
export async function collectReplies(user, selectedOperations, variants) {
  const ids = await listAllIds();
  const replies = [];
  for (const operation of selectedOperations) {
    for (const request of listRequests(operation, ids, variants)) {
      const response = await sendRequest(user, operation, request).responseType('blob');
      // The time of an export is the one value that differs between two replies about the same rows.
      const text = response.body.toString().replace(/"exportedAt":"[^"]+"/, '');
      replies.push({ operationId: operation.operationId, request, text });
    }
  }
  return replies;
}

export function listMatchingOperationIds(replies, pattern: RegExp) {
  return [...new Set(replies.filter(reply => pattern.test(reply.text)).map(reply => reply.operationId))];
}
