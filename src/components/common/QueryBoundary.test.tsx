import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { QueryBoundary, type QueryState } from './QueryBoundary';

const NETWORK_ERROR = { code: 'network', status: null, message: 'Network Error' };

async function renderBoundary(query: Partial<QueryState<string[]>>): Promise<void> {
  await renderWithProviders(
    <QueryBoundary query={{ refetch: jest.fn(), ...query }} empty={<Text>No names</Text>}>
      {names => <Text>{names.join()}</Text>}
    </QueryBoundary>,
  );
}

it('shows the skeleton while a failed query is retried', async () => {
  await renderBoundary({ error: NETWORK_ERROR, isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for an empty array', async () => {
  await renderBoundary({ data: [] });

  expect(screen.getByText('No names')).toBeOnTheScreen();
});

it('keeps the data when a refetch fails', async () => {
  await renderBoundary({ data: ['Mill'], error: NETWORK_ERROR });

  expect(screen.getByText('Mill')).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const refetch = jest.fn();
  await renderBoundary({ error: NETWORK_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
