// A second, deliberately naive count of a card. It uses none of the product's rules, so that the two can be compared.
import type {Player} from '../support/index.ts';

export interface Played {
  id: string;
  startAt: number;
  players: [Player, Player];
  hallId: string;
  carom: boolean;
  /** Pool is a race to 5; carom is 3-Cushion to 30. */
  scores: [number, number];
  innings: number | null;
  /** The host has tagged the opponent as friendly. */
  tagged: boolean;
}

export interface Ledger {
  matches: Played[];
  noShows: Player[];
  lateCancels: Player[];
}

const ranks = ['E', 'D', 'C', 'B', 'A', 'Pro'];
const most = (keys: string[]) =>
  Math.max(0, ...keys.map(key => keys.filter(other => other === key).length));

export function recount(ledger: Ledger, player: Player) {
  const mine = ledger.matches
    .filter(match => match.players.includes(player))
    .sort((a, b) => a.startAt - b.startAt)
    .map(match => {
      const seat = match.players.indexOf(player);
      const [own, theirs] = [match.scores[seat]!, match.scores[1 - seat]!];
      const letter = own > theirs ? 'W' : own === theirs ? 'D' : 'L';
      return {
        ...match,
        own,
        theirs,
        letter,
        hosted: seat === 0,
        other: match.players[1 - seat]!,
      };
    });
  const pool = mine.filter(match => !match.carom);
  const carom = mine.filter(match => match.carom);
  const wins = mine.filter(match => match.letter === 'W');
  const form = (matches: typeof mine) =>
    matches.map(match => match.letter).join('');
  const ran = (length: number) =>
    [mine, pool, carom].some(matches =>
      form(matches).includes('W'.repeat(length)),
    );
  const statsOf = (matches: typeof mine) => ({
    played: matches.length,
    wins: form(matches).split('W').length - 1,
    draws: form(matches).split('D').length - 1,
    streak: /W*$/.exec(form(matches))![0].length,
  });
  const hallIds = mine.map(match => match.hallId);
  const opponentIds = mine.map(match => match.other.id);
  const taggers = new Set(
    mine
      .filter(match => match.tagged && !match.hosted)
      .map(match => match.other),
  );
  const noShows = ledger.noShows.filter(absent => absent === player).length;
  const completed = mine.length;

  const badges = {
    firstMatch: completed > 0,
    firstWin: wins.length > 0,
    hatTrick: ran(3),
    onFire: ran(7),
    whitewash: wins.some(match => !match.carom && match.theirs === 0),
    decider: wins.some(match => !match.carom && match.theirs === 4),
    allRounder: pool.length > 0 && carom.length > 0,
    oneAnInning: carom.some(
      match => match.innings && match.own / match.innings >= 1,
    ),
    explorer: new Set(hallIds).size >= 5,
    homeTable: most(hallIds) >= 10,
    goodHost: mine.filter(match => match.hosted).length >= 10,
    rivalry: most(opponentIds) >= 5,
    goodSport: taggers.size >= 5,
    giantKiller: wins.some(
      match =>
        ranks.indexOf(match.other.me.category) -
          ranks.indexOf(player.me.category) >=
        2,
    ),
  };

  return {
    card: {
      reliability: {
        completed,
        noShows,
        lateCancels: ledger.lateCancels.filter(
          canceller => canceller === player,
        ).length,
        percent:
          completed + noShows
            ? Math.floor((100 * completed) / (completed + noShows))
            : null,
      },
      verified: completed >= 5 && noShows === 0,
      titleIdx: [5, 15, 40, 100, 250].filter(needed => completed >= needed)
        .length,
      badges: Object.entries(badges).flatMap(([badge, held]) =>
        held ? [badge] : [],
      ),
      opponents: new Set(opponentIds).size,
      stats: {pool: statsOf(pool), carom: statsOf(carom)},
    },
    tags: taggers.size ? {friendly: taggers.size} : {},
    rivals: Object.fromEntries(
      opponentIds.map(id => {
        const {
          played,
          wins: won,
          draws,
        } = statsOf(mine.filter(match => match.other.id === id));
        const timed = carom.filter(
          match => match.other.id === id && match.innings,
        );
        const total = (key: 'own' | 'theirs' | 'innings') =>
          timed.reduce((sum, match) => sum + match[key]!, 0);
        const mean = (key: 'own' | 'theirs') =>
          (total(key) / total('innings')).toFixed(9).slice(0, -6);
        const averages = timed.length
          ? [{game: '3cushion', mine: mean('own'), theirs: mean('theirs')}]
          : [];
        return [id, {wins: won, draws, losses: played - won - draws, averages}];
      }),
    ),
  };
}
