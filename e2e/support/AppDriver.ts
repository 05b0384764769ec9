import path from 'node:path';
import type { Locator, Page, Request } from '@playwright/test';
import { getPorts } from '../../dev/ports';
import type { AppPreset, Session } from '../../dev/presetApp';
import type { SystemAction } from '../../dev/preview/deviceControls';
import { SETTINGS_KEY, type DeviceSettings } from '../../dev/preview/settings';
import type { RootStackParamList } from '../../src/navigation/routes';
import type { MapCamera } from '../../src/services/mapView';
import { ROOT_DIRECTORY } from './processes';
import { Touchscreen } from './Touchscreen';

export interface OpenOptions {
  /** Without it the app opens as a visitor. */
  session?: Session;
  /** `false` opens a fresh install, which has no location permission either. */
  isOnboarded?: boolean;
  /** The link that launches the app, such as `/p/<placeId>`. */
  link?: string;
  /** The last viewed area of the map. */
  camera?: MapCamera;
  settings?: AppPreset['settings'];
  device?: Partial<DeviceSettings>;
  /** By default, a badge celebration is closed when it covers the target of an action. */
  keepsCelebrations?: boolean;
}

const MAX_SCREENSHOT_ATTEMPTS = 8;
const SCREENSHOT_INTERVAL_MS = 250;
const IMAGE_TIMEOUT_MS = 20_000;
const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs each refused or failed request, which the app handles.
  'Failed to load resource',
  // From findNodeHandle.web.ts of @gorhom/bottom-sheet, which the phone bundles do not contain.
  'could not find scrollable ref!',
];

/** Operates the app on one simulated device. */
export class AppDriver {
  readonly touch: Touchscreen;
  readonly consoleProblems: string[] = [];
  private readonly pendingRequests = new Set<Request>();
  private readonly previewUrl = `http://localhost:${getPorts().preview}`;

  constructor(readonly page: Page) {
    this.touch = new Touchscreen(page);
    page.on('pageerror', error => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isIgnored = IGNORED_MESSAGE_PREFIXES.some(prefix => message.text().startsWith(prefix));
      if (['error', 'warning'].includes(message.type()) && !isIgnored) {
        this.consoleProblems.push(message.text());
      }
    });
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  /** Launches the app. A second call keeps the stored data and changes the account. */
  async open({
    session,
    isOnboarded = true,
    link = '/',
    camera,
    settings,
    device,
    keepsCelebrations = false,
  }: OpenOptions = {}): Promise<void> {
    const deviceSettings: Partial<DeviceSettings> = {
      preset: { session: session ?? null, settings: { isOnboarded, lastViewedArea: camera, ...settings } },
      locationPermission: isOnboarded ? 'granted' : 'undetermined',
      showsBanners: false,
      ...device,
    };
    await this.page.goto(`${this.previewUrl}/blank`);
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [SETTINGS_KEY, JSON.stringify(deviceSettings)],
    );
    const celebration = this.page.getByRole('dialog', { name: 'New badge' });
    await this.page.removeLocatorHandler(celebration);
    if (!keepsCelebrations) {
      await this.page.addLocatorHandler(celebration, () =>
        celebration.getByRole('button', { name: 'Done' }).tap(),
      );
    }
    await this.restart(link);
  }

  /** A cold start that keeps the stored data and the device settings, including offline. */
  async restart(link = '/'): Promise<void> {
    await this.page.evaluate(() => window.device?.waitForIdleStorage());
    this.pendingRequests.clear();
    await this.page.goto(this.previewUrl + link);
    await this.page.waitForFunction(() => window.device?.isNavigationReady());
  }

  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await this.page.evaluate(route => window.device.navigate(route.name, route.params), {
      name,
      params: params as object,
    });
  }

  /** Delivers a link to the running app. */
  async openLink(link: string): Promise<void> {
    await this.page.evaluate(linkPath => window.device.openLink(linkPath), link);
  }

  async updateDevice(update: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(settings => window.device.updateSettings(settings), update);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.updateDevice({ isOnline });
  }

  async setTheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
  }

  /** Taps `control`, and answers the photo picker that it opens with `filePaths`. */
  async pickPhotos(control: Locator, filePaths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.tap()]);
    await fileChooser.setFiles(filePaths);
  }

  /** Keeps the snackbar's timer and the queue's delay from expiring on a slow machine, until a restart. */
  async extendUndoPeriod(): Promise<void> {
    await this.page.evaluate(() => {
      const { setTimeout } = window;
      const now = Date.now();
      Date.now = () => now;
      Object.assign(window, {
        setTimeout: (callback: () => void, delay = 0) =>
          setTimeout(callback, delay >= 5000 ? 600_000 : delay),
      });
    });
  }

  getSystemActions(): Promise<SystemAction[]> {
    return this.page.evaluate(() => window.device.systemActions);
  }

  /** Writes `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
  async captureScreenshots(name: string): Promise<void> {
    for (const colorScheme of ['light', 'dark'] as const) {
      await this.setTheme(colorScheme);
      await this.captureScreenshot(`${name}-${colorScheme}`);
    }
    await this.setTheme('light');
  }

  // The server renders a tile on its first request, which can take longer than all attempts.
  private async waitForImageRequests(): Promise<void> {
    const deadline = Date.now() + IMAGE_TIMEOUT_MS;
    while (
      [...this.pendingRequests].some(request => request.resourceType() === 'image') &&
      Date.now() < deadline
    ) {
      await this.page.waitForTimeout(SCREENSHOT_INTERVAL_MS);
    }
  }

  /** Writes `screenshots/<name>.png` once the screen is stable, or after the last attempt for a loading state. */
  async captureScreenshot(name: string): Promise<void> {
    let previousImage: Buffer | null = null;
    for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
      await this.page.waitForTimeout(SCREENSHOT_INTERVAL_MS);
      await this.waitForImageRequests();
      const image = await this.page.screenshot({ type: 'jpeg', scale: 'css' });
      if (this.pendingRequests.size === 0 && previousImage?.equals(image)) {
        break;
      }
      previousImage = image;
    }
    await this.page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
  }
}
