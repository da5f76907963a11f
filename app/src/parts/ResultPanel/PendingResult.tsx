import type {MatchDetail, Result} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {ScoreTiles} from 'components/ScoreTiles';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  result: Result;
}

function Amend({match: {id, source}}: Pick<Props, 'match'>): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        label={t('results.pending.correct')}
        onPress={() => navigation.navigate('ReportResult', {id})}
      />
      <WriteButton
        write="withdrawResult"
        input={{id}}
        variant="danger"
        label={t('results.pending.withdraw')}
        question={{
          title: t('results.pending.withdrawTitle'),
          text: t(
            source === 'logged'
              ? 'results.pending.withdrawLogText'
              : 'results.pending.withdrawText',
          ),
          confirmLabel: t('results.pending.withdraw'),
        }}
      />
    </ButtonRow>
  );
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
  const clock = match.source === 'logged' ? 'lapsesAt' : 'confirmsAt';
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
      {match.actions.includes('withdrawResult') && <Amend match={match} />}
    </>
  );
}
