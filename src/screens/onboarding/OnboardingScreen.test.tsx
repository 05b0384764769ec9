import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/startStore';
import { navigationRef } from '../../navigation/navigationRef';
import { STORAGE_KEY_PREFIX } from '../../store/createStore';

async function openSafetyStep(): Promise<TestApp> {
  const app = await renderApp({ settings: { isOnboarded: false } });
  await pressButton('Get started');
  return app;
}

async function acceptSafetyNotice(): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox', { name: /I understand/ }));
  await pressButton('Continue');
}

it('disables Continue until "I understand" is ticked', async () => {
  await openSafetyStep();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('shows no location prompt after "Not now"', async () => {
  const { services } = await openSafetyStep();
  await acceptSafetyNotice();

  await pressButton('Not now');

  await screen.findByRole('button', { name: 'Skip' });
  expect(services.location.permission).toBe('undetermined');
});

it('continues when the location prompt is refused', async () => {
  const { services } = await openSafetyStep();
  services.location.promptResult = 'denied';
  await acceptSafetyNotice();

  await pressButton('Allow location');

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

it('persists its completion', async () => {
  const { services } = await openSafetyStep();
  await acceptSafetyNotice();

  await pressButton('Not now');

  await waitFor(() =>
    expect(services.storage.items.get(`${STORAGE_KEY_PREFIX}settings`)).toContain('"isOnboarded":true'),
  );
});

it('holds a link until onboarding is over', async () => {
  const { services } = await openSafetyStep();
  act(() => services.links.urls.emit('https://vestige.test/i/K7MQ2XPA'));
  expect(navigationRef.getCurrentRoute()?.name).toBe('Onboarding');

  await acceptSafetyNotice();
  await pressButton('Not now');
  await pressButton('Skip');

  expect(await screen.findByText('A friend invited you to Vestige')).toBeOnTheScreen();
});
