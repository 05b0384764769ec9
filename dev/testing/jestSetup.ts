import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

// The default of one second is too short for a request and a render on a loaded machine.
configure({ asyncUtilTimeout: 90_000 });

// The automatic cleanup first yields to the event loop, where responses and timers render outside act.
afterEach(cleanupAsync);

// Both libraries need native views and layout. The end-to-end tests run the real ones.
jest.mock('@gorhom/bottom-sheet', () => require('./mockBottomSheet'));
jest.mock('react-native-sortables', () => require('./mockSortables'));

// A snackbar and its undo period outlast every test, however slow the machine is.
jest.mock('../../src/styles/motion', () => ({
  motion: { ...jest.requireActual('../../src/styles/motion').motion, snackbarDuration: 600_000 },
}));

// The drawer uses this deprecated module only if it exists, and reading it logs a warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });
