import { expect } from '@playwright/test';
import type { BoundingBox } from '../../src/services/geo';
import type { AppDriver } from './AppDriver';

/** The server renders each tile on its first request. */
export const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function startRegionDownload(app: AppDriver, name: string, bbox: BoundingBox): Promise<void> {
  await app.navigate('DrawRegion', { name, bbox });
  await app.page.getByRole('button', { name: 'Download region' }).tap({ timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function downloadRegion(app: AppDriver, name: string, bbox: BoundingBox): Promise<void> {
  await startRegionDownload(app, name, bbox);
  await expect(app.page.getByRole('button', { name: `Delete region: ${name}` })).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}
