export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}

export type HapticType =
  'selection' | 'impactLight' | 'impactMedium' | 'notificationSuccess' | 'notificationError';

export interface Haptics {
  triggerHaptic(type: HapticType): void;
}

/** Cancelling the share sheet is not an error. */
export interface Sharing {
  shareLink(link: { message: string; url: string }): Promise<void>;
  /** `path` is a `FileStore` path. */
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
  copyText(text: string): void;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onUrl(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  openInMaps(destination: { lat: number; lng: number; name: string }): Promise<void>;
  openSettings(): Promise<void>;
}

export interface SystemPreferences {
  /** A BCP 47 tag such as `de-AT`. */
  getLocale(): string;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
