import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { darkColors, lightColors, type Colors } from '@/theme/colors';
import { LARGE_TEXT_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/typography';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's font scale times the shopper's text size, at most `MAX_FONT_SCALE`. */
  fontScale: number;
  /** Grids become one column and rows stack. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  const textScale = usePreferencesStore((state) => state.textScale);
  const systemScheme = useColorScheme();
  const { fontScale: systemFontScale } = useWindowDimensions();

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const fontScale = Math.min(systemFontScale * textScale, MAX_FONT_SCALE);
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    }),
    [isDark, fontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}

/** Returns a hook for a themed style sheet, built once per theme and shared by all instances. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
