import { createPrivateKey } from 'node:crypto';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import type { Config } from '../config.js';

// APNs refuses a provider token older than 60 minutes, and renewals less than 20 minutes apart.
const PROVIDER_TOKEN_LIFETIME_MS = 45 * 60 * 1000;
const REQUEST_TIMEOUT_MS = 10_000;

export interface PushMessage {
  notificationId: string;
  title: string;
  body: string;
}

export interface PushSender {
  /** Rejects if a later attempt can succeed. */
  sendPush(deviceToken: string, message: PushMessage): Promise<'sent' | 'invalidToken'>;
}

interface ApnsResponse {
  status: number;
  reason?: string;
}

type ApnsConfig = Pick<
  Config,
  'APNS_URL' | 'APNS_TOPIC' | 'APNS_TEAM_ID' | 'APNS_KEY_ID' | 'APNS_PRIVATE_KEY'
>;

/** Returns a function that posts over one shared connection, which is reopened after a failure. */
function createPoster(url: string): (headers: OutgoingHttpHeaders, body: string) => Promise<ApnsResponse> {
  let openSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!openSession || openSession.closed || openSession.destroyed) {
      // A session error also fails each of its requests, which is where it is handled.
      openSession = connect(url).on('error', () => undefined);
      openSession.unref();
    }
    return openSession;
  }

  return async (headers, body) => {
    const session = getSession();
    const request = session.request(
      { ':method': 'POST', ...headers },
      { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
    );
    let status: number | undefined;
    request.on('response', responseHeaders => (status = responseHeaders[':status'])).end(body);
    try {
      const responseText = await readText(request);
      if (status === undefined) {
        throw new Error('APNs closed the connection without a response');
      }
      return { status, reason: JSON.parse(responseText || '{}').reason };
    } catch (error) {
      session.destroy();
      throw error;
    }
  };
}

/** Returns `null` without `APNS_PRIVATE_KEY`. */
export function createApnsSender(config: ApnsConfig): PushSender | null {
  const { APNS_URL, APNS_TOPIC, APNS_TEAM_ID, APNS_KEY_ID, APNS_PRIVATE_KEY } = config;
  if (!APNS_PRIVATE_KEY) {
    return null;
  }
  if (!APNS_TEAM_ID || !APNS_KEY_ID) {
    throw new Error('APNS_PRIVATE_KEY requires APNS_TEAM_ID and APNS_KEY_ID');
  }
  const privateKey = createPrivateKey(APNS_PRIVATE_KEY);
  const postRequest = createPoster(APNS_URL);
  let providerToken: { value: Promise<string>; expiresAt: number } | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || providerToken.expiresAt <= Date.now()) {
      const jwt = new SignJWT({ iss: APNS_TEAM_ID }).setProtectedHeader({ alg: 'ES256', kid: APNS_KEY_ID });
      providerToken = {
        value: jwt.setIssuedAt().sign(privateKey),
        expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS,
      };
    }
    return providerToken.value;
  }

  return {
    async sendPush(deviceToken, { notificationId, title, body }) {
      const headers = {
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': APNS_TOPIC,
        'apns-push-type': 'alert',
        // A retry after a lost response replaces the first alert.
        'apns-collapse-id': notificationId,
      };
      const payload = { aps: { alert: { title, body }, sound: 'default' }, notificationId };
      const { status, reason } = await postRequest(headers, JSON.stringify(payload));
      if (status === 200) {
        return 'sent';
      }
      if (status === 410 || reason === 'BadDeviceToken') {
        return 'invalidToken';
      }
      if (reason === 'ExpiredProviderToken') {
        providerToken = undefined;
      }
      throw new Error(`APNs answered with status ${status} and reason ${reason}`);
    },
  };
}
