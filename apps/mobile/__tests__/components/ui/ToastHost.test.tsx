import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { ToastHost } from '@/components/ui/ToastHost';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { showToast, useToastStore } from '@/stores/toastStore';

function renderToast(toast, { isSheetOpen = false } = {}) {
  render(
    <ThemeProvider>
      <Sheet title="Offer" isOpen={isSheetOpen} onClose={jest.fn()} />
      <ToastHost />
    </ThemeProvider>,
  );
  act(() => showToast(toast));
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  useToastStore.setState({ toast: null });
});
afterEach(() => jest.useRealTimers());

test('announces a toast once, also with a sheet open', () => {
  renderToast({ message: 'Added' }, { isSheetOpen: true });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Added']]);
});

test('shows a toast inside the open sheet', () => {
  renderToast({ message: 'Added' }, { isSheetOpen: true });
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Added')).toBeOnTheScreen();
});

test('a message disappears after four seconds', () => {
  renderToast({ message: 'Added' });
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Added')).toBeNull();
});

test('a replacement gets its own full duration', () => {
  renderToast({ message: 'Added' });
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Removed' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('the action runs and dismisses the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Removed', action: { label: 'Undo', onPress } });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
