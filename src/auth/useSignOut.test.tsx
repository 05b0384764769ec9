import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createSession } from '../../dev/testing/factories';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import type { TestApp } from '../../dev/testing/startStore';
import { ScreenOverlays } from '../components/layout/ScreenOverlays';
import { getOfflineAccount } from '../offline/getOfflineAccount';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useSignOut } from './useSignOut';

function SignOutProbe(): React.JSX.Element {
  return <Text onPress={useSignOut()}>Leave</Text>;
}

function renderProbe(): Promise<TestApp> {
  return renderWithProviders(
    <ScreenOverlays>
      <SignOutProbe />
    </ScreenOverlays>,
    { session: createSession() },
  );
}

it('signs out after the confirmation', async () => {
  const { store } = await renderProbe();
  fireEvent.press(screen.getByText('Leave'));

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

it('warns about an unsent write', async () => {
  const { store } = await renderProbe();
  const { queue } = store.dispatch(getOfflineAccount());
  await act(() => queue.enqueueWrite({ type: 'rating', placeId: 'mill', stars: 4 }));

  fireEvent.press(screen.getByText('Leave'));

  expect(await screen.findByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
});
