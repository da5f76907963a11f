import type {MatchDetail, Result} from '@steka/core';
import {ScoreTiles} from 'components/ScoreTiles';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {Amend} from './Amend';
import {Deadline} from './Deadline';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  result: Result;
}

/** A correction is named as one, since it can replace the score on an open screen. */
function questionOf(
  {source, story}: MatchDetail,
  {played}: Result,
): 'notPlayed' | 'corrected' | 'logged' | 'theirs' {
  if (!played) {
    return 'notPlayed';
  }
  if (story.at(-1)?.kind === 'corrected') {
    return 'corrected';
  }
  return source === 'logged' ? 'logged' : 'theirs';
}

export function PendingResult({match, result}: Props): ReactNode {
  const t = useT();
  const {myId, name, when} = useMySide(match);
  const mine = result.reporterId === myId;
  const logged = match.source === 'logged';
  const clock = logged ? 'lapsesAt' : 'confirmsAt';
  return (
    <>
      <Text variant="label">
        {t(`results.pending.${mine ? 'mine' : questionOf(match, result)}`, {
          name,
        })}
      </Text>
      <ScoreTiles match={match} score={result} viewerId={myId} />
      <Deadline
        text={
          result.dueAt
            ? t(`results.pending.${clock}`, {when: when(result.dueAt)})
            : t('results.pending.stopped')
        }
      />
      {match.actions.includes('withdrawResult') && (
        <Amend id={match.id} what="pending" logged={logged} />
      )}
    </>
  );
}
