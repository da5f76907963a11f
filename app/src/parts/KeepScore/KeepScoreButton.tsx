import type {MatchDetail} from '@steka/core';
import {Button, type ButtonProps} from 'components/Button';
import type {ReactNode} from 'react';
import {useKeepScore} from './useKeepScore';

export function KeepScoreButton({
  match,
  variant,
}: {match: MatchDetail} & Pick<ButtonProps, 'variant'>): ReactNode {
  const keepScore = useKeepScore(match);
  return (
    keepScore && (
      <Button {...keepScore.button} variant={variant} online={false} />
    )
  );
}
