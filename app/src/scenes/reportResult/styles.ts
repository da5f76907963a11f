import {makeStyles} from 'theme';

export const useStyles = makeStyles(() => ({
  game: {justifyContent: 'center'},
}));
