import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space, radius}) => ({
  screen: {flex: 1, backgroundColor: colors.screen},
  column: {flex: 1},
  header: {
    zIndex: 1,
    minHeight: 52,
    marginTop: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.header,
    boxShadow: `0 3px 14px ${colors.glow}`,
  },
  // A title of two lines stays clear of the Offline banner.
  title: {marginVertical: space.sm},
  side: {flexDirection: 'row', flexGrow: 1, flexShrink: 0},
  // As wide as the back button, so the title stays in the middle.
  slot: {flexDirection: 'row', minWidth: 60},
  tightSlot: {flexDirection: 'row'},
  end: {justifyContent: 'flex-end'},
  back: {width: 60, alignItems: 'center'},
  slant: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    transform: [{skewX: '-16deg'}],
  },
  top: {gap: space.sm, paddingTop: space.md, paddingHorizontal: space.md},
  body: {flex: 1},
  content: {flexGrow: 1, gap: space.md, padding: space.md},
  underFloating: {paddingBottom: 96},
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    maxWidth: '90%',
    // A disabled button fades, and the list must not show through it.
    borderRadius: radius.lg,
    backgroundColor: colors.screen,
  },
  footer: {gap: space.sm, padding: space.md, paddingTop: space.sm},
}));
