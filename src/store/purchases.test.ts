import { waitFor } from '@testing-library/react-native';
import { createSession } from '../../dev/testing/factories';
import { startBillingApi } from '../../dev/testing/startBillingApi';
import { startStore } from '../../dev/testing/startStore';
import { appForegrounded, connectivityChanged, realtimeConnected } from './actions';
import { recordUnfinishedPurchases } from './purchaseThunks';
import { selectIsPro } from './sessionSlice';

const PLAN_ID = 'app.vestige.pro.yearly';

async function startMemberStore() {
  const api = await startBillingApi();
  const session = createSession();
  return { api, userId: session.user.id, ...(await startStore({ api, session })) };
}

async function chargeDuringOutage() {
  const member = await startMemberStore();
  member.api.isReachable = false;
  await member.services.billing.purchasePlan(PLAN_ID, member.userId);
  await member.store.dispatch(recordUnfinishedPurchases());
  member.api.isReachable = true;
  return member;
}

describe('a purchase that the store charged while the API was down', () => {
  it('stays unfinished', async () => {
    const { services } = await chargeDuringOutage();

    expect((await services.billing.getStatus()).unfinishedPurchases).toHaveLength(1);
  });

  it('grants Pro after a restart', async () => {
    const { services } = await chargeDuringOutage();

    const { store } = await startStore({ services });

    await waitFor(() => expect(selectIsPro(store.getState())).toBe(true));
  });

  it.each([connectivityChanged(true), realtimeConnected(), appForegrounded()])(
    'grants Pro on $type',
    async action => {
      const { store } = await chargeDuringOutage();

      store.dispatch(action);

      await waitFor(() => expect(selectIsPro(store.getState())).toBe(true));
    },
  );

  it('is finished once the server has recorded it', async () => {
    const { services, store } = await chargeDuringOutage();

    await store.dispatch(recordUnfinishedPurchases());

    expect((await services.billing.getStatus()).unfinishedPurchases).toEqual([]);
  });
});

it('grants Pro when a pending purchase is approved', async () => {
  const { services, store, userId } = await startMemberStore();
  services.billing.outcome = 'pending';
  await services.billing.purchasePlan(PLAN_ID, userId);

  await services.billing.approvePendingPurchases();

  await waitFor(() => expect(selectIsPro(store.getState())).toBe(true));
});

it("leaves another account's purchase unfinished for its owner", async () => {
  const { services, store } = await startMemberStore();
  await services.billing.purchasePlan(PLAN_ID, 'another-user');

  await store.dispatch(recordUnfinishedPurchases());

  expect((await services.billing.getStatus()).unfinishedPurchases).toHaveLength(1);
});
