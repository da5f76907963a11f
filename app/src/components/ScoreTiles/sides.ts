import {
  distancesOf,
  playerName,
  type Match,
  type PlayerSummary,
  type ScoreView,
  type Side,
} from '@steka/core';
import {useLocale, useT} from 'i18n';

export interface ScoreSide {
  seat: Side;
  /** In carom, has the white ball: whoever opened, or else the side that is shown first. */
  white: boolean;
  name: string;
  won: boolean;
  points: number;
  /** What the player played to, where the points cannot be read without it. */
  distance: number | null;
  average: string | null;
  run: number | null;
}

export interface ShownScore {
  match: Match;
  score: ScoreView;
  /** Stands first, as "You", if they played. */
  viewerId: string | undefined;
}

/** Both sides of a score, in the order in which they are shown. Empty while there is no opponent to show. */
export function useScoreSides({
  match,
  score,
  viewerId,
}: ShownScore): ScoreSide[] {
  const t = useT();
  const locale = useLocale();
  const distances = distancesOf(match);
  const named =
    distances && (distances.host !== distances.opp || match.inningsLimit);
  const first = viewerId === match.opponentId ? 'opp' : 'host';
  const side = (player: PlayerSummary, seat: Side): ScoreSide => {
    const suffix = seat === 'host' ? 'Host' : 'Opp';
    return {
      seat,
      white: seat === (score.sheet?.opener ?? first),
      name:
        player.id === viewerId ? t('common.you') : playerName(player, locale),
      won: score.winnerId === player.id,
      points: score[`score${suffix}`],
      distance: named ? distances[seat] : null,
      average: score[`average${suffix}`],
      run: score[`highRun${suffix}`],
    };
  };
  if (!match.opponent) {
    return [];
  }
  const sides = [side(match.host, 'host'), side(match.opponent, 'opp')];
  return first === 'opp' ? sides.reverse() : sides;
}
