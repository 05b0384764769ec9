import {
  type AttachedPhoto,
  SendError,
  type SendErrorKind,
  type Transport,
} from '../../src/offline/queue/transport';
import type { QueuedWrite } from '../../src/offline/queue/writes/queuedWrite';

/** A `SendErrorKind` rejects the request before it is applied. `stalled` lasts until the request is aborted. */
export type Fault = SendErrorKind | 'lostResponse' | 'stalled' | null;

export interface AppliedWrite {
  accountId: string;
  write: QueuedWrite;
  /** The path of the file behind each attached photo. */
  photoPaths: (string | undefined)[];
}

/** The server as the queue sees it: idempotency keys, expiring media, and one injected fault per request. */
export class FakeQueueServer {
  faults: Fault[] = [];
  readonly appliedWrites: AppliedWrite[] = [];
  /** Every upload request, failed ones included. */
  readonly uploadRequestPaths: string[] = [];
  readonly pathsByMediaId = new Map<string, string>();
  private readonly appliedKeys = new Set<string>();

  createTransport(getAccountId: () => string): Transport {
    return {
      uploadPhoto: async ({ path }, { idempotencyKey, signal }) => {
        const mediaId = `media-${idempotencyKey}`;
        this.uploadRequestPaths.push(path);
        await this.handleRequest(idempotencyKey, signal, () => this.pathsByMediaId.set(mediaId, path));
        return mediaId;
      },
      sendWrite: (write, photos, { idempotencyKey, signal }) =>
        this.handleRequest(idempotencyKey, signal, () => this.applyWrite(getAccountId(), write, photos)),
    };
  }

  private applyWrite(accountId: string, write: QueuedWrite, photos: AttachedPhoto[]): void {
    const photoPaths = photos.map(photo => this.pathsByMediaId.get(photo.mediaId));
    if (photoPaths.includes(undefined)) {
      throw new SendError('expiredMedia', { code: 'validation' });
    }
    this.appliedWrites.push({ accountId, write, photoPaths });
  }

  private async handleRequest(idempotencyKey: string, signal: AbortSignal, apply: () => void): Promise<void> {
    const fault = signal.aborted ? 'noResponse' : this.faults.shift();
    if (fault === 'stalled') {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
      throw new SendError('noResponse', { code: 'cancelled' });
    }
    if (fault && fault !== 'lostResponse') {
      throw new SendError(fault, { code: fault === 'refused' ? 'validation' : 'network' });
    }
    if (!this.appliedKeys.has(idempotencyKey)) {
      apply();
      this.appliedKeys.add(idempotencyKey);
    }
    if (fault === 'lostResponse') {
      throw new SendError('noResponse', { code: 'timeout' });
    }
  }
}
