import type { DatedPhoto } from '../../src/offline/photos/photo';
import { createQueue, type Queue } from '../../src/offline/queue/createQueue';
import type { QueueEntry } from '../../src/offline/queue/queueEntry';
import type { Transport } from '../../src/offline/queue/transport';
import type { SubmissionWrite } from '../../src/offline/queue/writes/submission';
import type { KeyValueStorage } from '../../src/services/storage';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeQueueServer } from '../fakes/FakeQueueServer';

export function createSubmissionWrite(name: string, photoCount = 1): SubmissionWrite {
  const photos = Array.from({ length: photoCount }, (_, index): DatedPhoto => ({
    path: `photos/${name}-${index + 1}.jpg`,
    mimeType: 'image/jpeg',
    takenYear: 2020,
  }));
  const description = 'A brick mill that closed after the flood.';
  return {
    type: 'submission',
    place: { name, description, categoryId: 'industrial', condition: 'ruined', lat: 52.5, lng: 13.4 },
    photos,
  };
}

/** A phone that runs one queue at a time against `FakeQueueServer`. Storage and files survive `launch`. */
export class QueueDevice {
  readonly server = new FakeQueueServer();
  readonly services = createFakeServices();
  accountId = 'first';
  isOnline = true;
  entries: QueueEntry[] = [];
  queue: Queue;
  private processId = 0;

  constructor() {
    this.queue = this.createQueue();
  }

  /** Terminates the running process wherever it is, then starts a new one. */
  async launch(): Promise<void> {
    this.processId += 1;
    this.queue = this.createQueue();
    await this.queue.open();
  }

  /** Changes the session without a restart, and keeps the previous account's unsent entries. */
  async switchAccount(accountId: string): Promise<void> {
    this.accountId = accountId;
    await this.queue.close();
    this.queue = this.createQueue();
    await this.queue.open();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.queue.resume();
  }

  private createQueue(): Queue {
    const { accountId, processId, services } = this;
    const isRunning = (): boolean => this.processId === processId;
    // The calls of a terminated process have no effect and never return.
    const runCall = <Result>(call: () => Promise<Result>): Promise<Result> =>
      isRunning() ? call() : new Promise(() => {});

    const storage: KeyValueStorage = {
      getAllKeys: () => runCall(() => services.storage.getAllKeys()),
      getItem: key => runCall(() => services.storage.getItem(key)),
      removeItem: key => runCall(() => services.storage.removeItem(key)),
      setItem: (key, value) => runCall(() => services.storage.setItem(key, value)),
    };
    const serverTransport = this.server.createTransport(() => this.accountId);
    const transport: Transport = {
      sendWrite: (...parameters) => runCall(() => serverTransport.sendWrite(...parameters)),
      uploadPhoto: (...parameters) => runCall(() => serverTransport.uploadPhoto(...parameters)),
    };
    return createQueue({
      accountId,
      services: { ...services, storage },
      transport,
      canSend: () => this.isOnline && this.accountId === accountId,
      onActiveEntryChange: () => {},
      onEntriesChange: entries => {
        if (isRunning()) {
          this.entries = entries;
        }
      },
    });
  }
}
