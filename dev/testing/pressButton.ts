import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and renders the updates that need neither a response nor a timer. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, because it can wait for a later press.
  await act(async () => void fireEvent.press(button));
}
