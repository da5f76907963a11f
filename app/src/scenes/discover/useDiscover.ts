import {usePages, useRead, type Pages} from '@steka/client';
import {
  dayName,
  type Discipline,
  type FeedFilter,
  type Match,
  type MatchDetail,
} from '@steka/core';
import {useMe} from 'data/account';
import {useCities} from 'data/cities';
import {useNow} from 'data/clock';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {settings} from 'data/state';
import {useLocale} from 'i18n';
import {useState} from 'react';

export type Filter = FeedFilter & {discipline: Discipline};
type Chips = Omit<FeedFilter, 'discipline'>;

interface Discover {
  filter: Filter;
  feed: Pages<Match>;
  unreadNotices: number;
  /** Matches whose "Still on?" waits. A seat hangs on it, so it is asked where the app opens. */
  stillOn: MatchDetail[];
  /** Whether a chip other than the city narrows the feed. */
  narrowed: boolean;
  setDiscipline: (discipline: Discipline) => void;
  narrow: (chips: Chips) => void;
  widen: () => void;
  /** The heading that a game stands under. Live tables have none. */
  dayOf: (match?: Match) => string | undefined;
  /** Only where the feed spans cities. */
  cityOf: (match: Match) => string | undefined;
}

export function useDiscover(): Discover {
  const dispatch = useAppDispatch();
  const now = useNow();
  const locale = useLocale();
  const {cityName} = useCities();
  const homeCityId = useMe()?.cityId;
  const summary = useRead('mySummary', {}).data;
  const discipline = useAppSelector(state => state.settings.discipline);
  const [chips, setChips] = useState<Chips>({});
  const [games, setGames] = useState<
    Partial<Record<Discipline, Chips['game']>>
  >({});
  const filter = {
    cityId: homeCityId,
    ...chips,
    discipline,
    game: games[discipline],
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
    narrowed: Boolean(filter.game ?? filter.hallId ?? filter.category),
    dayOf: match =>
      match && !match.live
        ? dayName(Date.parse(match.startAt), now, locale)
        : undefined,
    cityOf: match => (filter.cityId ? undefined : cityName(match.hall.cityId)),
    setDiscipline: chosen =>
      dispatch(settings.actions.changed({discipline: chosen})),
    narrow(change) {
      if ('game' in change) {
        setGames({...games, [discipline]: change.game});
      } else {
        setChips({...chips, ...change});
      }
    },
    widen() {
      setGames({});
      setChips({...chips, hallId: undefined, category: undefined});
    },
  };
}
