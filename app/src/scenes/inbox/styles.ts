import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space, radius}) => ({
  notice: {columnGap: space.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
  stamp: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
}));
