import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, backgroundColor: colors.screen},
  board: {flex: 1, gap: space.sm, padding: space.sm},
  across: {flexDirection: 'row'},
  column: {width: '24%', minWidth: 150, gap: space.sm},
  wideColumn: {width: '34%'},
  title: {flex: 1},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.lg,
    minHeight: 46,
    paddingHorizontal: space.sm,
  },
  stacked: {flexDirection: 'column', paddingHorizontal: 0},
  count: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  smallKeys: {minHeight: 48},
  largeKeys: {height: '10%', minHeight: 60, gap: space.sm},
  tallKeys: {flex: 1, gap: space.sm},
  ending: {flexGrow: 0, maxHeight: '45%'},
  endingBeside: {flex: 1},
  endingContent: {flexGrow: 1, justifyContent: 'flex-end', gap: space.sm},
  typed: {flexShrink: 0},
  erase: {width: 72},
  digits: {minHeight: 56},
}));
