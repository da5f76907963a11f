export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radius = {sm: 8, md: 13, lg: 18, xl: 24, round: 999} as const;

/** How wide the app grows on a tablet or a desk. */
export const widest = 480;

/** The smallest side of anything that can be tapped. */
export const touch = 44;

/** M PLUS Rounded 1c, cut to Latin and Greek. PostScript names, which are also the file names and the web's family names. */
export const fonts = {
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-Bold',
  black: 'RoundedMplus1c-Black',
} as const;
export type Weight = keyof typeof fonts;

interface TypeStep {
  size: number;
  line: number;
  weight: Weight;
  /** Numerals that are huge already grow only as far as their panel allows. */
  maxScale?: number;
}

const steps = {
  caption: {size: 11, line: 16, weight: 'medium'},
  small: {size: 14, line: 20, weight: 'medium'},
  body: {size: 16, line: 23, weight: 'medium'},
  label: {size: 16, line: 22, weight: 'bold'},
  heading: {size: 18, line: 25, weight: 'black'},
  title: {size: 22, line: 29, weight: 'black'},
  score: {size: 38, line: 46, weight: 'black', maxScale: 1.4},
  scoreboard: {size: 72, line: 84, weight: 'black', maxScale: 1},
} satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof steps;
export const typeScale: Record<TextVariant, TypeStep> = steps;
