import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { setPageScheme } from '../platform/page';
import { useSettings } from '../settings';
import { ThemeContext, themes } from '.';

// Every Material colour is set, as those left out stay purple.
function forPaper({ dark, colors, tint }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const opposite = themes[dark ? 'light' : 'dark'].colors;
  return {
    ...base,
    roundness: 2,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.card,
      primaryContainer: colors.fill,
      onPrimaryContainer: colors.onFill,
      secondary: colors.secondary,
      onSecondary: colors.card,
      secondaryContainer: tint('primary'),
      onSecondaryContainer: colors.primary,
      tertiary: colors.violet,
      onTertiary: colors.card,
      tertiaryContainer: tint('violet'),
      onTertiaryContainer: colors.violet,
      error: colors.error,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.panel,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: opposite.card,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
      backdrop: colors.backdrop,
      elevation: Object.fromEntries(Object.keys(base.colors.elevation).map((level) => [level, colors.card])),
    },
  };
}

function forNavigation({ dark, colors }) {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, primary: colors.primary, background: colors.page, card: colors.bar } };
}

export function ThemeProvider({ children }) {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  const theme = themes[chosen] ?? themes[system] ?? themes.light;
  const paper = useMemo(() => forPaper(theme), [theme]);
  const navigation = useMemo(() => forNavigation(theme), [theme]);
  useEffect(() => setPageScheme(theme.name), [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationTheme value={navigation}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <PaperProvider theme={paper}>{children}</PaperProvider>
      </NavigationTheme>
    </ThemeContext>
  );
}
