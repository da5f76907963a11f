import {makeStyles} from 'theme';

export const useStyles = makeStyles(({touch}) => ({
  // As wide as the two buttons opposite, which keeps the title in the middle.
  leading: {width: 2 * touch, alignItems: 'flex-start'},
}));
