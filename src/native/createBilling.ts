import { Platform } from 'react-native';
import type { Billing, BillingPlan, StorePurchase } from '../services/billing';
import type { NativePurchase, Spec } from './specs/NativeBilling';

/** A plan's id is its product id in both stores. */
const PLANS: Pick<BillingPlan, 'id' | 'period'>[] = [
  { id: 'app.vestige.pro.monthly', period: 'monthly' },
  { id: 'app.vestige.pro.yearly', period: 'yearly' },
];

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions?package=app.vestige',
};

export function createBilling(nativeBilling: Spec): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  function toStorePurchase({ productId, transactionId, receipt }: NativePurchase): StorePurchase {
    return { store, planId: productId, transactionId, receipt };
  }

  return {
    async getPlans() {
      const products = await nativeBilling.getProducts(PLANS.map(plan => plan.id));
      return PLANS.flatMap(plan =>
        products
          .filter(product => product.productId === plan.id)
          .map(({ displayPrice, price, currencyCode }) => ({ ...plan, displayPrice, price, currencyCode })),
      );
    },

    async purchasePlan(planId, userId) {
      const { status, purchase } = await nativeBilling.purchaseProduct(planId, userId);
      if (status !== 'purchased') {
        return { status };
      }
      if (!purchase) {
        throw new Error(`the store reported planId ${planId} as purchased without a purchase`);
      }
      return { status, purchase: toStorePurchase(purchase) };
    },

    async restorePurchases() {
      return (await nativeBilling.restorePurchases()).map(toStorePurchase);
    },

    async getStatus() {
      const purchases = await nativeBilling.getUnfinishedPurchases();
      return {
        store,
        unfinishedPurchases: purchases.map(toStorePurchase),
        managementUrl: MANAGEMENT_URLS[store],
      };
    },

    finishPurchase: ({ transactionId }) => nativeBilling.finishPurchase(transactionId),

    onPurchase(listener) {
      const subscription = nativeBilling.onPurchase(purchase => listener(toStorePurchase(purchase)));
      nativeBilling.startPurchaseUpdates();
      return () => subscription.remove();
    },
  };
}
