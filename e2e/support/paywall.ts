import { expect, type Page } from '@playwright/test';
import type { Session } from '../../dev/presetApp';
import type { ApiClient } from './ApiClient';

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).tap();
}

export async function expectSuccess(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'The archive is open' })).toBeVisible();
}

export async function purchaseYearlyPlan(page: Page): Promise<void> {
  await tapButton(page, /^Subscribe for .* a year/);
  await expectSuccess(page);
}

/** Writes what the server would record from the store. A negative `dayCount` is in the past. */
export async function setSubscription(
  api: ApiClient,
  { user }: Session,
  status: string,
  dayCount: number,
): Promise<void> {
  await api.queryDatabase(
    `UPDATE subscription SET store = 'apple', plan_id = 'app.vestige.pro.monthly', status = $2,
       expires_at = now() + make_interval(days => $3), period_ends_at = now() + make_interval(days => $3)
     WHERE user_id = $1`,
    [user.id, status, dayCount],
  );
}
