import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space, radius, scheme}) => ({
  chart: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ink,
  },
  legend: {columnGap: space.lg, rowGap: 0},
  key: {maxWidth: '100%'},
  ball: {width: 10, height: 10, borderRadius: 5},
  block: {flexDirection: 'row', gap: 2},
  column: {flex: 1, gap: 2},
  totalColumn: {flex: 1.6, marginLeft: space.xs},
  cell: {paddingVertical: 1, borderRadius: 4, borderWidth: 1},
  white: {
    backgroundColor: colors.white,
    borderColor: scheme === 'light' ? colors.outline : colors.white,
  },
  yellow: {
    backgroundColor: colors.caromYellow,
    borderColor: scheme === 'light' ? colors.outline : colors.caromYellow,
  },
}));
