import {makeStyles} from 'theme';

export const useStyles = makeStyles(({space}) => ({
  mapPage: {flexGrow: 1, gap: space.sm, padding: space.md},
}));
