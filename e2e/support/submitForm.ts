import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { PHOTO_PATH } from './ApiClient';
import type { AppDriver } from './AppDriver';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getPhotoPaths(photoCount: number): string[] {
  const directory = path.dirname(PHOTO_PATH);
  const names = readdirSync(directory).filter(
    name => name.startsWith('industrial') || name.startsWith('transport'),
  );
  return names.slice(0, photoCount).map(name => path.join(directory, name));
}

export async function confirmCoordinates(page: Page, coordinates: string): Promise<void> {
  await page.getByLabel('Coordinates').fill(coordinates);
  await getButton(page, 'Confirm location').tap();
}

export async function fillPlaceDetails(page: Page, name: string): Promise<void> {
  await page.getByLabel('Name').fill(name);
  await page.getByRole('radio', { name: 'Industrial' }).tap();
  await page.getByRole('radio', { name: 'Ruined' }).tap();
  await page
    .getByLabel('Description')
    .fill('Sunk in 1888 and closed after the flood of 1964. The red headframe is visible from the footpath.');
}

export async function pickLibraryPhotos(app: AppDriver, filePaths: string[]): Promise<void> {
  const { page } = app;
  await getButton(page, 'Add photos').last().tap();
  await app.pickPhotos(getButton(page, 'Choose from library'), filePaths);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'Choose from library')).toBeHidden();
}

/** The files have no capture date, so the form needs a year. */
export async function addPhotos(app: AppDriver, filePaths: string[]): Promise<void> {
  await pickLibraryPhotos(app, filePaths);
  const yearChip = app.page.getByRole('radio', { name: String(new Date().getFullYear()) });
  await yearChip.tap();
  await expect(yearChip).toBeChecked();
}

/** The add tile slides across two new photos, and would take a touch that is meant for one of them. */
export async function waitForPhotoGrid(page: Page): Promise<void> {
  await expect(async () => {
    const photo = await page.getByRole('button', { name: /^Photo 2/ }).boundingBox();
    const addTile = await getButton(page, 'Add photos').last().boundingBox();
    expect(addTile?.x).toBeGreaterThan(Number(photo?.x) + Number(photo?.width));
  }).toPass({ timeout: 20_000 });
}
