import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {fixedColors, palettes, type Palette, type Scheme} from './palettes';
import {radius, space, touch} from './tokens';

type Frame = Pick<
  ViewStyle,
  'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
>;

export interface Theme {
  scheme: Scheme;
  colors: Palette & typeof fixedColors;
  space: typeof space;
  radius: typeof radius;
  touch: number;
  /** The edge and ground of a card, of a field, and of a chip or key. */
  frames: Record<'card' | 'field' | 'chip', Frame>;
}

function themeOf(scheme: Scheme): Theme {
  const colors = {...palettes[scheme], ...fixedColors};
  const field = {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  };
  const frames = {
    field,
    chip: {...field, backgroundColor: colors.chip},
    card: {...field, borderRadius: radius.xl, borderColor: colors.hairline},
  };
  return {scheme, colors, space, radius, touch, frames};
}

const themes = {dark: themeOf('dark'), light: themeOf('light')};
const ThemeContext = createContext(themes.dark);

export function ThemeProvider({
  scheme,
  children,
}: {
  scheme: Scheme;
  children: ReactNode;
}): ReactNode {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type Sheet = Parameters<typeof StyleSheet.create>[0];

/** Makes a hook whose styles are built once for each scheme. */
export function makeStyles<const Styles extends Sheet>(
  factory: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const built: Partial<Record<Scheme, Readonly<Styles>>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.scheme] ??= StyleSheet.create(factory(theme)));
  };
}
