import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');
const crashReporter = { reportError: jest.fn() };
let isFailing: boolean;

function FailingScreen(): React.JSX.Element {
  if (isFailing) {
    throw renderError;
  }
  return <Text>Recovered</Text>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  isFailing = true;
  await renderWithProviders(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );
});

it('reports the error', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('renders the children again after Restart', () => {
  isFailing = false;

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
