import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeEach } from 'vitest';

function translateText({ q, target }, response) {
  response.json({ translatedText: `[${target}] ${q}` });
}

/** A loopback server with LibreTranslate's `POST /translate`. A test replaces `respond` to delay or fail. */
export async function setUpLibreTranslateMock() {
  const mock = { url: '', requests: [], respond: translateText, translateText };
  const server = express()
    .post('/translate', express.json(), ({ body }, response) => {
      mock.requests.push(body);
      if (body.q && body.source && body.target) {
        mock.respond(body, response);
      } else {
        response.status(400).json({ error: 'Invalid request: missing parameter' });
      }
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  mock.url = `http://127.0.0.1:${server.address().port}`;

  beforeEach(() => void Object.assign(mock, { requests: [], respond: translateText }));
  afterAll(() => server.close().closeAllConnections());
  return mock;
}
