import {makeStyles} from 'theme';

export const useStyles = makeStyles(({colors, frames, space}) => ({
  games: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  game: {
    ...frames.chip,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: 6,
  },
  // Three pool games fill one row and two carom games the next.
  pool: {minWidth: '30%'},
  carom: {minWidth: '45%'},
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: space.sm,
  },
  number: {flex: 1},
  wholeLine: {width: '100%'},
  selected: {
    borderColor: colors.chosen,
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 0 0 0 1px ${colors.chosen}`,
  },
}));
