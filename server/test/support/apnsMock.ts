import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from './loopback.js';

/** A loopback HTTP/2 server that records requests. It answers from `responses`, and then with 200. */
export async function startApnsMock() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const requests = [];
  const responses: ({ status: number; reason: string } | 'closeConnection')[] = [];
  const sessions = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    const answer = responses.shift();
    if (answer === 'closeConnection') {
      request.stream.session.destroy();
    } else {
      response.writeHead(answer?.status ?? 200).end(answer ? JSON.stringify({ reason: answer.reason }) : '');
    }
  });
  server.on('session', session => sessions.push(session));
  return {
    requests,
    responses,
    publicKey,
    environment: {
      APNS_URL: `http://${await listenOnLoopback(server)}`,
      APNS_TOPIC: 'app.vestige',
      APNS_TEAM_ID: 'TEAM123456',
      APNS_KEY_ID: 'KEY1234567',
      APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    close() {
      sessions.forEach(session => session.destroy());
      server.close();
    },
  };
}
