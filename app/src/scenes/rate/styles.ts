import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  stars: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  star: {flex: 1, maxWidth: 58, alignItems: 'center'},
}));
