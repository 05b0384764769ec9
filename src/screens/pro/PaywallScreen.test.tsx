import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { BillingOutcome } from '../../../dev/fakes/FakeBilling';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createProSession, createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import { startBillingApi } from '../../../dev/testing/startBillingApi';
import { navigationRef } from '../../navigation/navigationRef';
import { proRequired } from '../../store/actions';

const SUBSCRIBE_LABEL = 'Subscribe for €29.99 a year';
const SUCCESS_TITLE = 'The archive is open';

async function openPaywall(outcome: BillingOutcome = 'purchased') {
  const api = await startBillingApi();
  const services = createFakeServices();
  services.billing.outcome = outcome;
  await renderApp({ api, services, session: createSession() });
  navigateTo('Paywall', { trigger: 'tours' });
  return { api, billing: services.billing };
}

it('states the renewal terms of the selected plan', async () => {
  await openPaywall();

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText(/Renews at €3.99 every month/)).toBeOnTheScreen();
});

it('loads the plans on a second attempt', async () => {
  const { billing } = await openPaywall('unavailable');
  await screen.findByText('The plans didn’t load');
  billing.outcome = 'purchased';

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

it.each<[BillingOutcome, RegExp]>([
  ['refused', /didn’t go through/],
  ['pending', /Waiting for approval/],
])('explains a %s purchase', async (outcome, message) => {
  await openPaywall(outcome);

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows no error for a cancelled purchase', async () => {
  await openPaywall('cancelled');

  await pressButton(SUBSCRIBE_LABEL);

  await screen.findByRole('button', { name: SUBSCRIBE_LABEL, busy: false });
  expect(screen.queryByText(/try again/i)).toBeNull();
});

it('confirms a purchase after an API outage without a second charge', async () => {
  const { api, billing } = await openPaywall();
  api.isReachable = false;
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/Your purchase is safe/);
  api.isReachable = true;

  await pressButton('Check again');

  await screen.findByText(SUCCESS_TITLE);
  expect(await billing.restorePurchases()).toHaveLength(1);
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
});

it('says when the purchase belongs to another account', async () => {
  const { billing } = await openPaywall();
  await act(() => billing.purchasePlan('app.vestige.pro.yearly', 'another-user'));

  await pressButton('Restore purchases');

  expect(await screen.findByText('Linked to another account')).toBeOnTheScreen();
});

it('offers the plans on pro_required when the app has not yet noticed a lapse', async () => {
  const api = await startBillingApi();
  const session = createProSession();
  const { store } = await renderApp({ api, session });
  api.sessions.set(session.token, { ...session.user, isPro: false });

  act(() => void store.dispatch(proRequired()));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall'));
  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
});
