import type { Links, Sharing } from '../../../src/services/device';
import type { FileStore } from '../../../src/services/fileStore';
import type { LocalNotification } from '../../../src/services/push';
import { Emitter } from '../../Emitter';
import { FakePush } from '../../fakes/FakePush';
import type { SystemAction } from '../deviceControls';

export interface Banner {
  title: string;
  text: string;
  onPress?(): void;
}

export const banners = new Emitter<Banner>();
export const incomingUrls = new Emitter<string>();
export const systemActions: SystemAction[] = [];

async function recordAction(type: SystemAction['type'], banner: Banner): Promise<void> {
  systemActions.push({ type, text: banner.text });
  banners.emit(banner);
}

function copyToClipboard(text: string): void {
  navigator.clipboard.writeText(text).catch(console.warn);
}

export const browserLinks: Links = {
  getInitialUrl: async () =>
    location.pathname === '/' ? null : import.meta.env.VITE_API_URL + location.pathname + location.search,
  onUrl: listener => incomingUrls.subscribe(listener),
  openUrl: url =>
    recordAction('openUrl', { title: 'Opens in the browser', text: url, onPress: () => window.open(url) }),
  openInMaps: ({ lat, lng, name }) =>
    recordAction('openInMaps', { title: 'Opens in Maps', text: `${name} (${lat}, ${lng})` }),
  openSettings: () => recordAction('openSettings', { title: 'Opens in Settings', text: 'Vestige' }),
};

export function createBrowserSharing(files: FileStore): Sharing {
  return {
    shareLink({ url }) {
      copyToClipboard(url);
      return recordAction('shareLink', { title: 'Share sheet: link copied', text: url });
    },
    shareFile({ path }) {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      Object.assign(document.createElement('a'), { href: files.getUri(path), download: fileName }).click();
      return recordAction('shareFile', { title: 'Share sheet: file downloaded', text: fileName });
    },
    copyText(text) {
      copyToClipboard(text);
      systemActions.push({ type: 'copyText', text });
    },
  };
}

export class BannerPush extends FakePush {
  override showNotification({ notificationId, title, body }: LocalNotification): Promise<void> {
    const onPress = (): void => this.messages.emit({ notificationId, isOpened: true });
    return recordAction('showNotification', { title, text: body, onPress });
  }
}
