import { describe, expect, it } from 'vitest';
import legalTexts from '../locales/en/legal.json' with { type: 'json' };
import { createUser } from './support/factories.js';
import { createClient, setUpTestServer, smtpMock } from './support/testServer.js';

setUpTestServer({ SUPPORT_EMAIL: 'support@vestige.test' });

function submitForm(path: string, fields) {
  return createClient().post(path).type('form').send(fields);
}

async function hasAccount(user) {
  return (await createClient(user).get('/me')).status === 200;
}

describe('the account deletion page', () => {
  it('deletes the account with the mailed code', async () => {
    const user = await createUser();
    await submitForm('/account/delete/code', { email: user.email.toUpperCase() });

    const { text } = await submitForm('/account/delete', {
      email: user.email.toUpperCase(),
      code: smtpMock.readLastCode(),
    });

    expect(text).toContain('Your account is deleted');
    expect(await hasAccount(user)).toBe(false);
  });

  it('does not accept a sign-in code', async () => {
    const user = await createUser();
    await createClient().post('/auth/code').send({ email: user.email });

    const { text } = await submitForm('/account/delete', {
      email: user.email,
      code: smtpMock.readLastCode(),
    });

    expect(text).toContain('That code is wrong or has expired.');
    expect(await hasAccount(user)).toBe(true);
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const { email } = await createUser();
    await submitForm('/account/delete/code', { email });
    const code = smtpMock.readLastCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all([1, 2, 3, 4, 5].map(() => submitForm('/account/delete', { email, code: wrongCode })));

    const response = await submitForm('/account/delete', { email, code });

    expect(response).toMatchObject({
      status: 429,
      type: 'text/html',
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('asks for the code in the same way whether or not the account exists', async () => {
    const email = 'mara@vestige.test';
    const pageWithoutAccount = await submitForm('/account/delete/code', { email });
    await createUser({ email });

    const pageWithAccount = await submitForm('/account/delete/code', { email });

    expect(pageWithAccount).toMatchObject({ status: 200, text: pageWithoutAccount.text });
  });

  it('shows an invalid address again as text', async () => {
    const { status, text } = await submitForm('/account/delete/code', { email: '"><b>mara' });

    expect(status).toBe(400);
    expect(text).toContain('value="&#34;&#62;&#60;b&#62;mara"');
  });
});

describe('the legal pages', () => {
  it.each(['terms', 'privacy', 'contact'])(
    'shows every section of %s and the support address',
    async document => {
      const { text } = await createClient().get(`/legal/${document}`);

      for (const { body } of Object.values(legalTexts[document].sections)) {
        expect(text).toContain(body);
      }
      expect(text).toContain('mailto:support@vestige.test');
    },
  );
});
