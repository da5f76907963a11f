import type {MatchDetail} from '@steka/core';
import {Text, type Tone} from 'components/Text';
import {useT} from 'i18n';
import type {en} from 'i18n/en';
import type {ReactNode} from 'react';

type Outcome = keyof typeof en.results.outcome;

const tones: Partial<Record<Outcome, Tone>> = {
  win: 'win',
  loss: 'accentText',
  myNoShow: 'accentText',
  waiting: 'gold',
  disputed: 'gold',
};

const whole = {flexShrink: 0};

function outcomeOf(
  {result, ending, noShows}: MatchDetail,
  playerId: string,
): Outcome | null {
  if (ending === 'noShow') {
    const absent = noShows.some(
      ({accusedId, state}) => accusedId === playerId && state === 'upheld',
    );
    return absent ? 'myNoShow' : 'theirNoShow';
  }
  if (ending) {
    return ending === 'voided' || ending === 'notPlayed' ? ending : 'noReport';
  }
  if (!result) {
    return null;
  }
  if (result.state !== 'confirmed') {
    return result.state === 'pending' ? 'waiting' : 'disputed';
  }
  if (result.winnerId === null) {
    return 'draw';
  }
  return result.winnerId === playerId ? 'win' : 'loss';
}

/** How the match stands for one of its players, in a word. */
export function OutcomeLabel({
  match,
  playerId,
}: {
  match: MatchDetail;
  playerId: string;
}): ReactNode {
  const t = useT();
  const outcome = outcomeOf(match, playerId);
  return (
    outcome && (
      <Text
        variant="small"
        weight="black"
        style={whole}
        tone={tones[outcome] ?? 'muted'}>
        {t(`results.outcome.${outcome}`)}
      </Text>
    )
  );
}
