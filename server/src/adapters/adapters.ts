import type { Config } from '../config.js';
import { createApnsSender, type PushSender } from './apns.js';
import { createMediaStorage } from './createMediaStorage.js';
import { createSmtpMailer, type Mailer } from './mailer.js';
import type { MediaStorage } from './mediaStorage.js';
import { createStores } from './stores/createStores.js';
import type { Stores } from './stores/store.js';
import { createLibreTranslator, type Translator } from './translator.js';

/** The systems outside the server and its database. */
export interface Adapters {
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushSender: PushSender | null;
  stores: Stores;
  translator: Translator;
}

export function createAdapters(config: Config): Adapters {
  return {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: createMediaStorage(config),
    pushSender: createApnsSender(config),
    stores: createStores(config),
    translator: createLibreTranslator(config),
  };
}
