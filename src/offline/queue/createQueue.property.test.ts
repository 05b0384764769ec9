import fc from 'fast-check';
import type { AppliedWrite, Fault } from '../../../dev/fakes/FakeQueueServer';
import { createSubmissionWrite, QueueDevice } from '../../../dev/testing/QueueDevice';
import { getLocalPaths } from '../photos/photo';

const SEED = 20270110;
const SEQUENCE_COUNT = 1_000;
const ACCOUNT_IDS = ['first', 'second'];

const faultArbitrary = fc.constantFrom<Fault>(
  null,
  null,
  'noResponse',
  'lostResponse',
  'unauthorized',
  'stalled',
);

const stepArbitrary = fc.record({
  action: fc.constantFrom('enqueue', 'enqueue', 'restart', 'switchAccount', 'toggleNetwork', 'wait'),
  photoCount: fc.integer({ min: 1, max: 3 }),
  // Lets the sender run this many promise jobs first, so that an action can occur between any two of them.
  microtaskCount: fc.nat(80),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(device: QueueDevice, step: Step, acceptedWrites: AppliedWrite[]): Promise<void> {
  for (let index = 0; index < step.microtaskCount; index += 1) {
    await Promise.resolve();
  }
  switch (step.action) {
    case 'enqueue': {
      const write = createSubmissionWrite(`place-${acceptedWrites.length}`, step.photoCount);
      await device.queue.enqueueWrite(write);
      acceptedWrites.push({ accountId: device.accountId, write, photoPaths: getLocalPaths(write.photos) });
      return;
    }
    case 'restart':
      return device.launch();
    case 'switchAccount':
      return device.switchAccount(device.accountId === 'first' ? 'second' : 'first');
    case 'toggleNetwork':
      return device.setOnline(!device.isOnline);
    case 'wait':
      jest.advanceTimersByTime(60_000);
  }
}

async function drainQueues(device: QueueDevice): Promise<void> {
  device.server.faults = [];
  device.isOnline = true;
  for (const accountId of ACCOUNT_IDS) {
    await device.switchAccount(accountId);
    await jest.runAllTimersAsync();
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies every accepted write exactly once, in order and for its own account', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, faults) => {
      const device = new QueueDevice();
      const acceptedWrites: AppliedWrite[] = [];
      device.server.faults = [...faults];
      await device.launch();

      for (const step of steps) {
        await runStep(device, step, acceptedWrites);
      }
      await drainQueues(device);

      for (const accountId of ACCOUNT_IDS) {
        const isOwnWrite = (write: AppliedWrite): boolean => write.accountId === accountId;
        expect(device.server.appliedWrites.filter(isOwnWrite)).toEqual(acceptedWrites.filter(isOwnWrite));
      }
      expect(device.services.storage.items.size).toBe(0);
      expect(device.services.crashReporter.reportError).not.toHaveBeenCalled();
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
});
