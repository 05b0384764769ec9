import type { Links } from '../../src/services/device';
import { Emitter } from '../Emitter';

/** `urls.emit` delivers a deep link to the running app. */
export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly urls = new Emitter<string>();
  readonly openUrl = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  readonly openInMaps = jest.fn<Promise<void>, Parameters<Links['openInMaps']>>().mockResolvedValue();
  readonly openSettings = jest.fn<Promise<void>, []>().mockResolvedValue();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): () => void {
    return this.urls.subscribe(listener);
  }
}
