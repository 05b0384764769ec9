import { RequestError, requireMember } from '../api/requestRules';
import type { InMemoryApi } from '../api/startInMemoryApi';
import { startTestApi } from './startTestApi';

/** Starts an in-memory API that accepts FakeBilling's receipts. */
export async function startBillingApi(): Promise<InMemoryApi> {
  const api = await startTestApi();
  api.overrides.post('/me/purchases', (request, response) => {
    const user = requireMember(api, request);
    const receipt: { userId: string; expiresAt: string } = JSON.parse(request.body.receipt);
    if (receipt.userId !== user.id) {
      throw new RequestError('conflict', 'receipt: belongs to another account');
    }
    response.json(Object.assign(user, { isPro: true, proUntil: receipt.expiresAt }));
  });
  return api;
}
