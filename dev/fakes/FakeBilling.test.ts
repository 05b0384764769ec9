import { FakeBilling } from './FakeBilling';
import { FakeStorage } from './FakeStorage';

it('reports an unfinished purchase after a restart', async () => {
  const storage = new FakeStorage();
  await new FakeBilling(storage).purchasePlan('app.vestige.pro.yearly', 'user-1');

  const { unfinishedPurchases } = await new FakeBilling(storage).getStatus();

  expect(unfinishedPurchases).toMatchObject([{ planId: 'app.vestige.pro.yearly' }]);
});

it('delivers a pending purchase to the listener once it is approved', async () => {
  const billing = new FakeBilling(new FakeStorage());
  const listener = jest.fn();
  billing.onPurchase(listener);
  billing.outcome = 'pending';
  await billing.purchasePlan('app.vestige.pro.monthly', 'user-1');

  await billing.approvePendingPurchases();

  expect(listener.mock.calls).toMatchObject([[{ planId: 'app.vestige.pro.monthly' }]]);
});
