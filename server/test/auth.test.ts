import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createUser } from './support/factories.js';
import { createClient, queryRows, setUpTestServer, smtpMock } from './support/testServer.js';

setUpTestServer();

const EMAIL = 'ada@vestige.test';

function postCodeRequest(email = EMAIL) {
  return createClient().post('/auth/code').send({ email });
}

async function requestCode(email = EMAIL) {
  await postCodeRequest(email).expect(204);
  return smtpMock.readLastCode();
}

function verifyCode(code, email = EMAIL) {
  return createClient().post('/auth/verify').send({ email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in', () => {
  it('creates an account and a session from a mailed code', async () => {
    const { body: session } = await verifyCode(await requestCode());

    const response = await createClient(session).get('/me');

    expect(response.body).toMatchObject({ email: EMAIL, role: 'member', termsAccepted: false, level: 1 });
  });

  it('puts the code in the text of the mail too', async () => {
    const code = await requestCode();

    expect(smtpMock.mails[0].text).toContain(code);
  });

  it('finds the account regardless of case and surrounding spaces', async () => {
    const user = await createUser({ email: EMAIL });

    const response = await verifyCode(await requestCode(' Ada@Vestige.TEST '), 'ADA@vestige.test');

    expect(response.body.user.id).toBe(user.id);
  });

  it('ignores spaces in a code', async () => {
    const code = await requestCode();

    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('refuses a wrong code and names the field', async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect(response.body.error).toMatchObject({ code: 'validation', fields: { code: expect.any(String) } });
  });

  it('refuses an expired code', async () => {
    const code = await requestCode();
    await queryRows(sql`UPDATE sign_in_code SET expires_at = expires_at - interval '901 seconds'`);

    expect((await verifyCode(code)).status).toBe(400);
  });

  it('accepts a code once among concurrent attempts', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it('accepts the earlier code after a resend', async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await verifyCode(firstCode)).status).toBe(200);
  });

  it('invalidates the other codes when one is used', async () => {
    const firstCode = await requestCode();
    await verifyCode(await requestCode());

    expect((await verifyCode(firstCode)).status).toBe(400);
  });

  it('refuses a fourth code in 15 minutes with Retry-After', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    const response = await postCodeRequest();

    expect([response.status, Number(response.headers['retry-after']) > 0]).toEqual([429, true]);
  });

  it('refuses even the right code after five attempts', async () => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode(code))));

    expect((await verifyCode(code)).status).toBe(429);
  });

  it('stores no code in plain text', async () => {
    const code = await requestCode();

    expect(JSON.stringify(await queryRows(sql`SELECT code_hash FROM sign_in_code`))).not.toContain(code);
  });

  it('stores no session token in plain text', async () => {
    const user = await createUser();

    expect(JSON.stringify(await queryRows(sql`SELECT * FROM session`))).not.toContain(user.token);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the session', async () => {
    const client = createClient(await createUser());

    await client.post('/auth/sign-out');

    expect((await client.get('/me')).status).toBe(401);
  });
});
