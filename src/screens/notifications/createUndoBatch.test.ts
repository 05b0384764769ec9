import { QueueDevice } from '../../../dev/testing/QueueDevice';
import { createUndoBatch, UNDO_PERIOD_MS } from './createUndoBatch';

let device: QueueDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = new QueueDevice();
  await device.launch();
});

afterEach(() => jest.useRealTimers());

it('keeps the first dismissal unsent until the undo period of the last one ends', async () => {
  const batch = createUndoBatch(device.queue);
  await batch.addChange({ action: 'dismiss', id: 'first' });
  await jest.advanceTimersByTimeAsync(4000);
  await batch.addChange({ action: 'dismiss', id: 'second' });

  await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);
  expect(device.entries).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1000);
  expect(device.entries).toEqual([]);
});

it('sends nothing after an undo', async () => {
  const batch = createUndoBatch(device.queue);
  await batch.addChange({ action: 'dismiss', id: 'first' });
  await batch.addChange({ action: 'dismiss', id: 'second' });

  await batch.undoChanges();
  await device.launch();
  await jest.advanceTimersByTimeAsync(2 * UNDO_PERIOD_MS);

  expect(device.entries).toEqual([]);
  expect(device.server.appliedWrites).toEqual([]);
});

it('sends a dismissal at the next launch after a termination', async () => {
  await createUndoBatch(device.queue).addChange({ action: 'dismiss', id: 'first' });

  await device.launch();
  await jest.advanceTimersByTimeAsync(2 * UNDO_PERIOD_MS);

  expect(device.server.appliedWrites).toHaveLength(1);
});

it('starts a new batch after the undo period', async () => {
  const batch = createUndoBatch(device.queue);
  await batch.addChange({ action: 'dismiss', id: 'first' });
  await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);

  expect(await batch.addChange({ action: 'dismiss', id: 'second' })).toBe(1);
});
