import { fireEvent, render, screen } from '@testing-library/react-native';

import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { ResourceView } from '@/components/ui/ResourceView';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useConnectionStore } from '@/stores/connectionStore';

const error = new Error('request failed');

function renderResource({ isOffline = false, ...fields }) {
  const resource = {
    data: undefined,
    error: null,
    updatedAt: 0,
    refetch: jest.fn(async () => {}),
    ...fields,
  };
  useConnectionStore.setState({ isOffline });
  render(
    <ThemeProvider>
      <OfflineStrip resource={resource} />
      <ResourceView resource={resource} skeleton={null}>
        {(data) => <Text>{data}</Text>}
      </ResourceView>
    </ThemeProvider>,
  );
  return resource;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) }));
afterEach(() => jest.useRealTimers());

test('shows the skeleton while loading', () => {
  renderResource({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry after a failure without data', () => {
  const { refetch } = renderResource({ error });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('does not keep loading while offline without data', () => {
  renderResource({ isOffline: true });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('keeps cached data after a failed refresh', () => {
  renderResource({ data: 'Strawberries', error });
  expect(screen.getByText('Strawberries')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
});

test.each([
  [11, 'Offline · Last updated today, 08:15'],
  [10, 'Offline · Last updated yesterday, 08:15'],
  [3, 'Offline · Last updated 3 Jan, 08:15'],
])('dates a copy from January %d while offline', (day, expected) => {
  renderResource({
    data: 'Strawberries',
    isOffline: true,
    updatedAt: new Date(2027, 0, day, 8, 15).getTime(),
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
