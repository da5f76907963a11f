import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space, radius}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tight: {paddingHorizontal: space.sm},
  label: {zIndex: 1},
  hero: {
    minHeight: 52,
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
    borderColor: colors.heroEdge,
    backgroundColor: colors.heroFill[0],
    boxShadow: `0 2px 16px ${colors.glow}`,
  },
  heroClip: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg - 1,
    overflow: 'hidden',
  },
  primary: {backgroundColor: colors.accent},
  outline: {borderColor: colors.outline},
  danger: {borderColor: colors.outline},
  text: {},
  share: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
  whole: {width: '100%'},
}));
