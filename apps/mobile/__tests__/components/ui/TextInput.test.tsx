import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, type TextInput as NativeTextInput } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { TextInput } from '@/components/ui/TextInput';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { durations } from '@/theme/layout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('autoFocus is native outside a sheet', () => {
  render(<TextInput aria-label="Name" autoFocus />, { wrapper: ThemeProvider });
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('autoFocus in a sheet waits for the entrance on Android only', () => {
  const ref = createRef<NativeTextInput>();
  render(
    <Sheet title="Rename" isOpen onClose={jest.fn()}>
      <TextInput ref={ref} aria-label="Name" autoFocus />
    </Sheet>,
    { wrapper: ThemeProvider },
  );

  act(() => jest.advanceTimersByTime(durations.medium));

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
  expect(ref.current.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
