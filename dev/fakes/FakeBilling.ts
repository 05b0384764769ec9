import { addMonths } from 'date-fns/addMonths';
import type {
  Billing,
  BillingPlan,
  BillingStatus,
  PurchaseResult,
  StorePurchase,
} from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import { Emitter } from '../Emitter';

/** `unavailable` makes the store calls reject, and `unresponsive` makes them hang. */
export type BillingOutcome = PurchaseResult['status'] | 'unavailable' | 'unresponsive';

interface Transaction {
  purchase: StorePurchase;
  status: 'pending' | 'unfinished' | 'finished';
}

const STORAGE_KEY = 'fakeBilling.transactions';

const PLANS: BillingPlan[] = [
  {
    id: 'app.vestige.pro.monthly',
    period: 'monthly',
    displayPrice: '€3.99',
    price: 3.99,
    currencyCode: 'EUR',
  },
  {
    id: 'app.vestige.pro.yearly',
    period: 'yearly',
    displayPrice: '€29.99',
    price: 29.99,
    currencyCode: 'EUR',
  },
];

function createPurchase(planId: string, userId: string): StorePurchase {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) {
    throw new Error(`planId ${planId} does not exist`);
  }
  const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const expiresAt = addMonths(new Date(), plan.period === 'yearly' ? 12 : 1).toISOString();
  const receipt = JSON.stringify({ transactionId, planId, userId, expiresAt });
  return { store: 'apple', planId, transactionId, receipt };
}

/** An app store that answers with `outcome`. Transactions stay in `storage`, so they survive a restart. */
export class FakeBilling implements Billing {
  outcome: BillingOutcome = 'purchased';
  private readonly purchases = new Emitter<StorePurchase>();

  constructor(private readonly storage: KeyValueStorage) {}

  async getPlans(): Promise<BillingPlan[]> {
    await this.getAvailableOutcome();
    return PLANS;
  }

  async purchasePlan(planId: string, userId: string): Promise<PurchaseResult> {
    const status = await this.getAvailableOutcome();
    if (status === 'cancelled' || status === 'refused') {
      return { status };
    }
    const purchase = createPurchase(planId, userId);
    await this.saveTransaction({ purchase, status: status === 'pending' ? 'pending' : 'unfinished' });
    return status === 'pending' ? { status } : { status, purchase };
  }

  async restorePurchases(): Promise<StorePurchase[]> {
    await this.getAvailableOutcome();
    return this.findPurchases('unfinished', 'finished');
  }

  async getStatus(): Promise<BillingStatus> {
    return {
      store: 'apple',
      unfinishedPurchases: await this.findPurchases('unfinished'),
      managementUrl: 'https://apps.apple.com/account/subscriptions',
    };
  }

  finishPurchase(purchase: StorePurchase): Promise<void> {
    return this.saveTransaction({ purchase, status: 'finished' });
  }

  onPurchase(listener: (purchase: StorePurchase) => void): () => void {
    return this.purchases.subscribe(listener);
  }

  async approvePendingPurchases(): Promise<void> {
    for (const purchase of await this.findPurchases('pending')) {
      await this.saveTransaction({ purchase, status: 'unfinished' });
      this.purchases.emit(purchase);
    }
  }

  private async getAvailableOutcome(): Promise<PurchaseResult['status']> {
    if (this.outcome === 'unavailable') {
      throw new Error('FakeBilling.outcome is unavailable');
    }
    return this.outcome === 'unresponsive' ? new Promise(() => undefined) : this.outcome;
  }

  private async readTransactions(): Promise<Record<string, Transaction>> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '{}');
  }

  private async findPurchases(...statuses: Transaction['status'][]): Promise<StorePurchase[]> {
    return Object.values(await this.readTransactions())
      .filter(({ status }) => statuses.includes(status))
      .map(({ purchase }) => purchase);
  }

  private async saveTransaction(transaction: Transaction): Promise<void> {
    const transactions = await this.readTransactions();
    transactions[transaction.purchase.transactionId] = transaction;
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(transactions));
  }
}
