import type {Discipline} from '@steka/core';
import type {Tone} from 'components/Text';
import {useTheme} from 'theme';

interface PanelLook {
  box: {backgroundColor: string; borderColor: string; borderWidth: number};
  ink: Tone;
}

/** Carom players take the colours of their cue balls. In pool the winner's side turns red. */
export function usePanelLook(
  discipline: Discipline,
  white: boolean,
  won: boolean,
): PanelLook {
  const {colors, scheme} = useTheme();
  const look = (fill: Tone, edge: Tone, ink: Tone): PanelLook => ({
    box: {
      backgroundColor: colors[fill],
      borderColor: colors[edge],
      borderWidth: 1,
    },
    ink,
  });
  if (discipline === 'carom') {
    const ball = white ? 'white' : 'caromYellow';
    return look(ball, scheme === 'light' ? 'outline' : ball, 'ink');
  }
  return won
    ? look('accent', 'accent', 'onAccent')
    : look('chip', 'hairline', 'text');
}
