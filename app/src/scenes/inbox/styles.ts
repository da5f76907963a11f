import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, space, radius}) => ({
  words: {flex: 1},
  stamp: {alignSelf: 'flex-start', alignItems: 'flex-end', gap: space.xs},
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
}));
