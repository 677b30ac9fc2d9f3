import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/services/api/errors';

import { QueryBoundary, StateMessage, Text, type QueryState } from '.';

function renderQuery(state: Partial<QueryState<string>>): void {
  const query: QueryState<string> = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...state,
  };
  render(<QueryBoundary query={query}>{(data) => <Text>{data}</Text>}</QueryBoundary>);
}

test('shows a skeleton while loading', () => {
  renderQuery({ fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the offline state for a paused query', () => {
  renderQuery({ fetchStatus: 'paused' });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('offers a retry after an error', () => {
  const refetch = jest.fn();
  renderQuery({ error: new ApiError('unknown', 500), refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('offers no retry for a 404', () => {
  renderQuery({ error: new ApiError('not_found', 404) });

  expect(screen.getByText("This was removed or can't be found")).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('keeps cached data when a refetch fails', () => {
  renderQuery({ data: 'Cached', error: new ApiError('unreachable') });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('the permission state opens the system settings', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<StateMessage kind="permission" title="Location is off" />);

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});
