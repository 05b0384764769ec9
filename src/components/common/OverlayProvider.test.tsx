import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { motion } from '../../styles';
import { Button } from './Button';
import { useOverlayActions, type OverlayActions } from './overlayContexts';

jest.unmock('../../styles/motion');

function Trigger({ onPress }: { onPress: (actions: OverlayActions) => void }): React.JSX.Element {
  const actions = useOverlayActions();
  return <Button label="Trigger" onPress={() => onPress(actions)} />;
}

afterEach(() => jest.useRealTimers());

describe('confirmation', () => {
  const OPTIONS = { title: 'Delete this tour?', confirmLabel: 'Delete' };

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s with %s', async (buttonName, expectedAnswer) => {
    const onAnswer = jest.fn();
    await renderWithProviders(
      <Trigger onPress={actions => actions.requestConfirmation(OPTIONS).then(onAnswer)} />,
    );
    await pressButton('Trigger');

    await pressButton(buttonName);

    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderWithProviders(<Trigger onPress={actions => actions.requestConfirmation(OPTIONS)} />);

    await pressButton('Trigger');

    expect(screen.queryByRole('button', { name: 'Trigger' })).toBeNull();
  });
});

describe('snackbar', () => {
  beforeEach(() => jest.useFakeTimers());

  it('runs the action and closes on Undo', async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <Trigger onPress={actions => actions.showSnackbar({ message: 'Dismissed', action: { onPress } })} />,
    );
    await pressButton('Trigger');

    await pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Dismissed')).toBeNull();
  });

  it('restarts the timeout for a second message', async () => {
    await renderWithProviders(<Trigger onPress={actions => actions.showSnackbar({ message: 'Saved' })} />);
    await pressButton('Trigger');
    act(() => jest.advanceTimersByTime(motion.snackbarDuration - 1));
    await pressButton('Trigger');

    act(() => jest.advanceTimersByTime(motion.snackbarDuration - 1));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
