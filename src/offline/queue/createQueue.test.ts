import type { Fault } from '../../../dev/fakes/FakeQueueServer';
import { createSubmissionWrite, QueueDevice } from '../../../dev/testing/QueueDevice';
import { createCache } from '../cache/createCache';
import { getLocalPaths } from '../photos/photo';
import { MAX_TEMPORARY_ERROR_COUNT } from './createSender';
import type { QueuedWrite } from './writes/queuedWrite';

const mill = createSubmissionWrite('mill', 2);
const rating: QueuedWrite = { type: 'rating', placeId: 'place-1', stars: 4 };
let device: QueueDevice;

function getAppliedWrites(): QueuedWrite[] {
  return device.server.appliedWrites.map(({ write }) => write);
}

/** Enqueues `writes` and runs the queue until it is empty or waits for a timer. */
async function sendWrites(writes: QueuedWrite[], faults: Fault[] = []): Promise<void> {
  device.server.faults = faults;
  for (const write of writes) {
    await device.queue.enqueueWrite(write);
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = new QueueDevice();
  await device.launch();
});

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('sends entries in order when the connection returns', async () => {
    device.setOnline(false);
    await sendWrites([mill, rating]);

    device.setOnline(true);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([mill, rating]);
  });

  it('applies a submission once when its response is lost', async () => {
    await sendWrites([mill], [null, null, 'lostResponse']);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([mill]);
    expect(device.entries).toEqual([]);
  });

  it('resumes at photo 9 of 15 and keeps the photo order', async () => {
    const write = createSubmissionWrite('colliery', 15);
    const paths = getLocalPaths(write.photos);

    await sendWrites([write], [...Array(8).fill(null), 'noResponse']);
    await jest.runAllTimersAsync();

    expect(device.server.uploadRequestPaths).toEqual([...paths.slice(0, 9), ...paths.slice(8)]);
    expect(device.server.appliedWrites).toMatchObject([{ photoPaths: paths }]);
  });

  it('uploads the photos again when a mediaId has expired', async () => {
    await sendWrites([mill], [null, null, 'noResponse']);

    device.server.pathsByMediaId.clear();
    await jest.runAllTimersAsync();

    expect(device.server.appliedWrites).toMatchObject([{ photoPaths: getLocalPaths(mill.photos) }]);
  });

  it('doubles the backoff after each failed attempt', async () => {
    await sendWrites([mill], ['noResponse', 'noResponse', 'noResponse']);

    await jest.advanceTimersByTimeAsync(2_000 + 3_999);

    expect(device.server.uploadRequestPaths).toHaveLength(2);
  });

  it('pauses after a 401 until it is resumed', async () => {
    await sendWrites([rating], ['unauthorized']);
    await jest.runAllTimersAsync();
    expect(getAppliedWrites()).toEqual([]);

    device.queue.resume();
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([rating]);
  });

  it('sends later entries while an earlier one waits for notBefore', async () => {
    await device.queue.enqueueWrite(rating, { notBefore: Date.now() + 5_000 });
    await sendWrites([mill]);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([mill, rating]);
  });
});

describe('durability', () => {
  it('resumes at launch after termination during a request', async () => {
    await sendWrites([mill], [null, 'stalled']);

    await device.launch();
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([mill]);
  });

  it('rejects a write that storage refuses', async () => {
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(device.queue.enqueueWrite(rating)).rejects.toThrow('disk full');
    expect(device.entries).toEqual([]);
  });

  it('keeps a comment through 5 MB of cached places and a restart', async () => {
    const comment: QueuedWrite = {
      type: 'comment',
      placeId: 'place-1',
      body: 'The roof fell in March.',
      kind: 'comment',
      parentId: null,
      threadId: null,
    };
    const { storage } = device.services;
    const cache = createCache({
      accountId: 'first',
      storage,
      canSeeProPlaces: () => false,
      reportError: jest.fn(),
    });
    device.setOnline(false);
    await sendWrites([comment]);
    for (let index = 0; index < 50; index += 1) {
      await cache.setItem(`place/${index}`, 'x'.repeat(100_000));
    }

    await device.launch();

    expect(device.entries).toMatchObject([{ write: comment }]);
  });
});

describe('failed entries', () => {
  it('marks a refused entry as failed and sends the next', async () => {
    await sendWrites([mill, rating], ['refused']);

    expect(device.entries).toMatchObject([{ write: mill, error: { code: 'validation' } }]);
    expect(getAppliedWrites()).toEqual([rating]);
  });

  it('marks an entry as failed after repeated temporary errors', async () => {
    await sendWrites([rating], Array(MAX_TEMPORARY_ERROR_COUNT).fill('temporary'));
    await jest.runAllTimersAsync();

    expect(device.entries[0].error).not.toBeNull();
  });

  it('sends a failed entry on retry', async () => {
    await sendWrites([rating], ['refused']);

    await device.queue.retryEntry(device.entries[0].id);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([rating]);
  });

  it('removes a failed rating once a newer one is sent', async () => {
    await sendWrites([rating, { ...rating, stars: 5 }], ['refused']);

    expect(device.entries).toEqual([]);
  });
});

describe('discarding and editing', () => {
  it('sends only the second entry when the first is discarded offline', async () => {
    device.setOnline(false);
    await sendWrites([mill, rating]);

    await device.queue.discardEntry(device.entries[0].id);
    device.setOnline(true);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([rating]);
  });

  it('removes the files of a discarded entry', async () => {
    await device.services.files.writeText('photos/mill-1.jpg', 'pixels');
    device.setOnline(false);
    await sendWrites([mill]);

    await device.queue.discardEntry(device.entries[0].id);

    expect(device.services.files.files.size).toBe(0);
  });

  it('aborts the stalled upload of a discarded entry', async () => {
    await sendWrites([mill, rating], ['stalled']);

    await device.queue.discardEntry(device.entries[0].id);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([rating]);
  });

  it('does not send an entry while it is held', async () => {
    await sendWrites([mill], ['stalled']);

    device.queue.holdEntry(device.entries[0].id);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([]);
  });

  it('sends an edited entry without repeating its uploads', async () => {
    const editedMill = { ...mill, place: { ...mill.place, name: 'Old Mill' } };
    await sendWrites([mill], [null, null, 'refused']);

    await device.queue.replaceWrite(device.entries[0].id, editedMill);
    await jest.runAllTimersAsync();

    expect(getAppliedWrites()).toEqual([editedMill]);
    expect(device.server.uploadRequestPaths).toHaveLength(2);
  });

  it('refuses to edit an entry that the server may already hold', async () => {
    await sendWrites([mill], [null, null, 'lostResponse']);

    await expect(device.queue.replaceWrite(device.entries[0].id, mill)).rejects.toThrow('unconfirmed');
  });
});
