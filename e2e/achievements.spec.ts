import type { Badge } from '../src/api/generatedApi';
import { expect, test } from './support/fixtures';
import { getButton } from './support/submitForm';

test('an approval celebrates its badges once the form closes, and raises the XP', async ({
  api,
  app,
  page,
}) => {
  const [session, reviewer] = await Promise.all([api.createAccount(), api.createAccount('reviewer')]);
  const { id, version } = await api.submitPlace(session, { lat: 44.1, lng: 23.1 });
  const celebration = page.getByRole('dialog', { name: 'New badge' });
  await app.open({ session, keepsCelebrations: true });
  await app.navigate('Achievements');
  await expect(getButton(page, 'First Find, 0 of 1')).toBeVisible();
  await app.navigate('SubmitPlace');

  await api.send('POST', `/review/places/${id}/approve`, reviewer, { version });
  await expect(page.getByLabel('First Find, earned')).toBeAttached();
  await expect(celebration).toBeHidden();
  await getButton(page, 'Close').tap();

  await expect(celebration.getByRole('heading', { name: 'First Find' })).toBeVisible();
  await getButton(page, 'Next badge').tap();
  await expect(celebration.getByRole('heading', { name: 'First Light' })).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(page.getByText('40 XP to level 2')).toBeVisible();
  await expect
    .poll(async () =>
      (await api.send<{ items: Badge[] }>('GET', '/me/badges', session)).items.filter(badge => badge.isNew),
    )
    .toEqual([]);
});
