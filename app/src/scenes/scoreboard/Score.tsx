import type {Side} from '@steka/core';
import type {Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {Numerals} from './Numerals';
import {useLatestScore} from './useLatestScore';

interface Props {
  side: Side;
  /** As the rest of the board has it. */
  score: number;
  ink: Tone;
}

export function Score({side, score, ink}: Props): ReactNode {
  return <Numerals value={useLatestScore(side) ?? score} tone={ink} />;
}
