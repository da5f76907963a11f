import {usePages, useRead, type Pages} from '@steka/client';
import {
  toHallTime,
  type Discipline,
  type FeedFilter,
  type Match,
  type MatchDetail,
} from '@steka/core';
import {useCities, useCityOnShow} from 'data/cities';
import {useNow} from 'data/clock';
import {feedChoices} from 'data/feedChoices';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {settings} from 'data/state';

type Chips = Omit<FeedFilter, 'discipline' | 'category'>;
export type Filter = Chips & {discipline: Discipline};
export type Narrow = (chips: Chips) => void;

interface Discover {
  filter: Filter;
  feed: Pages<Match>;
  unreadNotices: number;
  /** Matches whose "Still on?" waits. A seat hangs on it, so it is asked where the app opens. */
  stillOn: MatchDetail[];
  /** Whether a chip other than the city narrows the feed. */
  narrowed: boolean;
  setDiscipline: (discipline: Discipline) => void;
  narrow: Narrow;
  widen: () => void;
  /** Only where the feed spans cities. */
  cityOf: (match: Match) => string | undefined;
}

export function useDiscover(): Discover {
  const dispatch = useAppDispatch();
  const now = useNow();
  const {cityName} = useCities();
  const [cityId, chooseCity] = useCityOnShow();
  const summary = useRead('mySummary', {}).data;
  const discipline = useAppSelector(state => state.settings.discipline);
  const {games, date, ...chips} = useAppSelector(state => state.feedChoices);
  const filter = {
    ...chips,
    cityId: cityId ?? undefined,
    discipline,
    game: games[discipline],
    // An app that was left open overnight does not go on asking for yesterday.
    date: date && date >= toHallTime(now).date ? date : undefined,
  };
  const feed = usePages('feed', filter);
  // The other half of the toggle is fetched too, so that it opens at once, even offline.
  const other = discipline === 'pool' ? 'carom' : 'pool';
  usePages('feed', {...filter, discipline: other, game: games[other]});

  return {
    filter,
    feed,
    unreadNotices: summary?.unreadNotices ?? 0,
    stillOn:
      summary?.awaiting.filter(({awaiting}) => awaiting?.kind === 'stillOn') ??
      [],
    narrowed: Boolean(
      filter.date ?? filter.game ?? filter.hallId ?? filter.catMin,
    ),
    cityOf: match => (filter.cityId ? undefined : cityName(match.hall.cityId)),
    setDiscipline: chosen =>
      dispatch(settings.actions.changed({discipline: chosen})),
    narrow(change) {
      if ('cityId' in change) {
        chooseCity(change.cityId ?? null);
      } else {
        dispatch(
          feedChoices.actions.changed(
            'game' in change
              ? {games: {...games, [discipline]: change.game}}
              : change,
          ),
        );
      }
    },
    widen: () => dispatch(feedChoices.actions.cleared()),
  };
}
