import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Button } from './Button';
import { Sheet } from './Sheet';

function Counter({ onPress }: { onPress: () => void }): React.JSX.Element {
  const [pressCount, setPressCount] = useState(0);
  function countPress(): void {
    setPressCount(pressCount + 1);
    onPress();
  }
  return <Button label={`Count ${pressCount}`} onPress={countPress} />;
}

function StackedSheets(): React.JSX.Element {
  const [hasFirstSheet, setHasFirstSheet] = useState(true);
  return (
    <>
      {hasFirstSheet && <Sheet onClose={jest.fn()}>{null}</Sheet>}
      <Sheet onClose={jest.fn()}>
        <Counter onPress={() => setHasFirstSheet(false)} />
      </Sheet>
    </>
  );
}

it('keeps the state of a sheet when the sheet below it unmounts', async () => {
  await renderWithProviders(<StackedSheets />);

  // Two open modal views hide each other from accessibility queries.
  fireEvent.press(screen.getByText('Count 0', { includeHiddenElements: true }));

  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

it('closes the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderWithProviders(<Sheet onClose={jest.fn()}>{null}</Sheet>);

  expect(dismissKeyboard).toHaveBeenCalled();
});
