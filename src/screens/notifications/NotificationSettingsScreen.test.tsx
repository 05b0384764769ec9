import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../dev/testing/factories';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function renderSettings() {
  const api = await startTestApi();
  api.overrides.get(
    '/me/notification-settings',
    (_request, response) => void response.json({ disabledTypes: [] }),
  );
  api.overrides.put('/me/notification-settings/:type', (_request, response) => void response.sendStatus(204));
  const { services } = await renderWithProviders(<NotificationSettingsScreen />, {
    api,
    session: createSession(),
  });
  return { api, services, badgeSwitch: await screen.findByRole('switch', { name: /Badges/ }) };
}

it('switches one type off', async () => {
  const { api, badgeSwitch } = await renderSettings();

  fireEvent.press(badgeSwitch);

  await waitFor(() =>
    expect(api.requests.find(request => request.path === '/me/notification-settings/badge')?.body).toEqual({
      isEnabled: false,
    }),
  );
  expect(badgeSwitch).not.toBeChecked();
});

it('moves the switch back if the change is not saved', async () => {
  const { api, badgeSwitch } = await renderSettings();
  api.isReachable = false;

  fireEvent.press(badgeSwitch);

  await screen.findByText(/connection/i);
  expect(badgeSwitch).toBeChecked();
});

it('asks for the permission from the banner', async () => {
  const { services } = await renderSettings();

  fireEvent.press(await screen.findByText('Turn on alerts'));

  await waitFor(() => expect(screen.queryAllByText('Turn on alerts').length).toBe(0));
  expect(services.push.permission).toBe('granted');
});
