import {makeStyles, inputTypeStyle} from 'theme';

export const useStyles = makeStyles(({colors, frames, space}) => ({
  box: {...frames.field, flexDirection: 'row', alignItems: 'center'},
  focused: {borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}`},
  invalid: {borderColor: colors.accentText},
  icon: {paddingLeft: space.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  body: inputTypeStyle('body'),
  heading: inputTypeStyle('heading'),
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  counter: {flexShrink: 0},
}));
