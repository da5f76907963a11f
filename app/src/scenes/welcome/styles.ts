import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
  balls: {justifyContent: 'center'},
}));
