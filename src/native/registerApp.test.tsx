import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { appForegrounded } from '../store/actions';
import { selectIsStarted } from '../store/deviceSlice';
import { registerApp } from './registerApp';

jest.mock('../../App', () => ({ App: jest.fn(() => null) }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Mounts the root component, and unmounts it once its store has started. */
async function startAndUnmountRoot() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(createFakeServices());
  const Root = registerComponent.mock.calls[0][1]();
  render(<Root />);
  const [{ store }] = jest.mocked(App).mock.calls[0];
  await waitFor(() => expect(selectIsStarted(store.getState())).toBe(true));
  screen.unmount();
  return { Root, store };
}

describe('when the root component mounts again', () => {
  it('keeps the store', async () => {
    const { Root, store } = await startAndUnmountRoot();

    render(<Root />);

    expect(jest.mocked(App).mock.lastCall?.[0].store).toBe(store);
  });

  it('dispatches appForegrounded', async () => {
    const { Root, store } = await startAndUnmountRoot();
    const dispatch = jest.spyOn(store, 'dispatch');

    render(<Root />);

    expect(dispatch).toHaveBeenCalledWith(appForegrounded());
  });
});
