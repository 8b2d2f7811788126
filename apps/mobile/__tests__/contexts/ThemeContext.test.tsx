import { renderHook } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { usePreferencesStore } from '@/stores/preferencesStore';

const renderTheme = () => renderHook(useTheme, { wrapper: ThemeProvider }).result.current;

test.each([
  ['system', 'dark', true],
  ['system', 'light', false],
  ['light', 'dark', false],
  ['dark', 'light', true],
])('appearance %s on a %s system', (appearance, systemScheme, isDark) => {
  useColorScheme.mockReturnValue(systemScheme);
  usePreferencesStore.setState({ appearance });
  expect(renderTheme()).toMatchObject({ isDark });
});

test.each([
  [1, 1, { fontScale: 1, isLargeText: false }],
  [1.25, 1.2, { fontScale: 1.5, isLargeText: true }],
  [3, 1.5, { fontScale: 2, isLargeText: true }],
])('system font scale %d with text scale %d', (fontScale, textScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  usePreferencesStore.setState({ textScale });
  expect(renderTheme()).toMatchObject(expected);
});
