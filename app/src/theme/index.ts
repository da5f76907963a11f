export {makeStyles, ThemeProvider, useTheme, type Theme} from './ThemeProvider';
export {
  fonts,
  space,
  typeScale,
  widest,
  type TextVariant,
  type Weight,
} from './tokens';
export {
  inputTypeStyle,
  typeStyle,
  useShortSpace,
  useTightSpace,
} from './typography';
