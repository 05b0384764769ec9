import { createServer } from 'node:http';
import express from 'express';
import { afterAll, beforeEach } from 'vitest';
import { listenOnLoopback } from './loopback.js';

function translateText({ q, target }, response) {
  response.json({ translatedText: `[${target}] ${q}` });
}

/** A loopback server with LibreTranslate's `POST /translate`. A test replaces `respond` to delay or fail. */
export async function setUpLibreTranslateMock() {
  const mock = { url: '', requests: [], respond: translateText, translateText };
  const app = express().post('/translate', express.json(), ({ body }, response) => {
    mock.requests.push(body);
    if (body.q && body.source && body.target) {
      mock.respond(body, response);
    } else {
      response.status(400).json({ error: 'Invalid request: missing parameter' });
    }
  });
  const server = createServer(app);
  mock.url = `http://${await listenOnLoopback(server)}`;

  beforeEach(() => void Object.assign(mock, { requests: [], respond: translateText }));
  afterAll(() => server.close().closeAllConnections());
  return mock;
}
