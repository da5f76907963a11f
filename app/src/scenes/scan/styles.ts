import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  page: {flexGrow: 1, gap: space.md, padding: space.md},
}));
