import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DESK_SCREEN, palettes, WIDE_SCREEN } from './tokens';

export { radius, space, TAB_BAR_HEIGHT, TOUCH_TARGET, type, widths } from './tokens';

function buildTheme(name) {
  const colors = palettes[name];
  const tint = (tone, strength = 0.12) =>
    colors[tone] +
    Math.round(strength * 255)
      .toString(16)
      .padStart(2, '0');
  return { name, dark: name === 'dark', colors, tint };
}

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };
export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);
export const useIsWide = () => useWindowDimensions().width >= WIDE_SCREEN;
/** Room beside the side rail for a row's facts in columns, and for the header's buttons to have names. */
export const useIsDesk = () => useWindowDimensions().width >= DESK_SCREEN;

/** Returns a hook giving the styles for the current theme, each built once. */
export function makeStyles(build) {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  };
}

/** Returns a function giving the styles for a size. The web turns registered styles into classes, which are quicker to draw. */
export const sizedStyles = (build) => memoize((size) => StyleSheet.create(build(size)));

/** By tone, the style that colours text and the one that tints a ground. */
export const useInks = makeStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
export const useTints = makeStyles(({ colors, tint }) =>
  mapValues(colors, (_, tone) => ({ backgroundColor: tint(tone) })),
);
