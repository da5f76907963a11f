import type {MatchDetail} from '@steka/core';
import {useT} from 'i18n';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';
import {NotPlayed} from './NotPlayed';
import {useMySide} from './useMySide';

/** The way to say that no game took place, for a player who has not already said whether one did. */
export function Denial({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const {myId, accusing} = useMySide(match);
  const {id, source, actions, result} = match;
  if (source === 'logged') {
    return (
      actions.includes('confirm') &&
      actions.includes('cancel') && (
        <WriteButton
          write="cancelMatch"
          input={{id}}
          label={t('results.pending.reject')}
          question={{
            title: t('results.pending.rejectTitle'),
            text: t('results.pending.withdrawLogText'),
            confirmLabel: t('results.pending.remove'),
          }}
        />
      )
    );
  }
  const myScore =
    result?.reporterId === myId ? result : result?.dispute?.counter;
  return (
    !myScore?.played &&
    !accusing && <NotPlayed match={match} absenceOnly={result !== null} />
  );
}
