import { describe, expect, it } from 'vitest';
import { runCommand } from './support/cli.js';
import { createUser } from './support/factories.js';
import { getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

describe('operator commands', () => {
  it('set-role makes a member a reviewer', async () => {
    const user = await createUser();

    await runCommand('set-role', user.email.toUpperCase(), 'reviewer');

    expect((await getBody(user, '/me')).role).toBe('reviewer');
  });

  it('grant-pro grants Pro until the date', async () => {
    const user = await createUser();

    await runCommand('grant-pro', user.email, '--until', '2099-03-01');

    expect(await getBody(user, '/me')).toMatchObject({ isPro: true, proUntil: '2099-03-01T00:00:00.000Z' });
  });

  it('grant-pro refuses an ambiguous date and names the format', async () => {
    const result = runCommand('grant-pro', 'ada@vestige.test', '--until', '01/02/2099');

    await expect(result).rejects.toMatchObject({ stderr: expect.stringContaining('ISO date') });
  });
});
