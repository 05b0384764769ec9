import { createBilling } from './createBilling';
import type { Spec } from './specs/NativeBilling';
import { setPlatform } from './testing/setPlatform';

const MONTHLY_ID = 'app.vestige.pro.monthly';
const YEARLY_ID = 'app.vestige.pro.yearly';
const PURCHASE = { productId: YEARLY_ID, transactionId: '2000', receipt: 'signed' };
const PRICE = { displayPrice: '3,99 €', price: 3.99, currencyCode: 'EUR' };

function createNativeBilling(): jest.Mocked<Spec> {
  return {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    restorePurchases: jest.fn().mockResolvedValue([PURCHASE]),
    getUnfinishedPurchases: jest.fn().mockResolvedValue([PURCHASE]),
    finishPurchase: jest.fn(),
    startPurchaseUpdates: jest.fn(),
    onPurchase: jest.fn(),
  };
}

it('lists the monthly plan first, whatever the order of the store', async () => {
  const nativeBilling = createNativeBilling();
  nativeBilling.getProducts.mockResolvedValue(
    [YEARLY_ID, MONTHLY_ID].map(productId => ({ productId, ...PRICE })),
  );

  expect(await createBilling(nativeBilling).getPlans()).toEqual([
    { id: MONTHLY_ID, period: 'monthly', ...PRICE },
    { id: YEARLY_ID, period: 'yearly', ...PRICE },
  ]);
});

it.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('names the store of a purchase on %s', async (platform, store) => {
  setPlatform(platform);

  expect(await createBilling(createNativeBilling()).purchasePlan(YEARLY_ID, 'user-id')).toEqual({
    status: 'purchased',
    purchase: { store, planId: YEARLY_ID, transactionId: '2000', receipt: 'signed' },
  });
});

it.each(['pending', 'cancelled', 'refused'] as const)('resolves a %s purchase', async status => {
  const nativeBilling = createNativeBilling();
  nativeBilling.purchaseProduct.mockResolvedValue({ status });

  expect(await createBilling(nativeBilling).purchasePlan(YEARLY_ID, 'user-id')).toEqual({ status });
});

it('leaves a new purchase unfinished', async () => {
  const nativeBilling = createNativeBilling();

  await createBilling(nativeBilling).purchasePlan(YEARLY_ID, 'user-id');

  expect(nativeBilling.finishPurchase).not.toHaveBeenCalled();
});

it('finishes an unfinished purchase by its transaction id', async () => {
  const nativeBilling = createNativeBilling();
  const billing = createBilling(nativeBilling);

  await billing.finishPurchase((await billing.getStatus()).unfinishedPurchases[0]);

  expect(nativeBilling.finishPurchase).toHaveBeenCalledWith('2000');
});

it('delivers a purchase that the store reports as soon as updates start', () => {
  const nativeBilling = createNativeBilling();
  nativeBilling.startPurchaseUpdates.mockImplementation(() =>
    nativeBilling.onPurchase.mock.calls[0][0](PURCHASE),
  );
  const listener = jest.fn();

  createBilling(nativeBilling).onPurchase(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ planId: YEARLY_ID }));
});
