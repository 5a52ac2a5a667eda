import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { selectLanguage, useAppSelector } from '../../core';
import { createTheme, type Theme } from './theme';

const ThemeContext = createContext(createTheme('light', false));

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector(state => state.settings.appearance);
  const isRtl = useAppSelector(selectLanguage) === 'ar';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, isRtl), [scheme, isRtl]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme. */
export function createStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
