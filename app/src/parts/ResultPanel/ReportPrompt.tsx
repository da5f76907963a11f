import type {MatchDetail} from '@steka/core';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useMySide} from './useMySide';

export function ReportPrompt({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const {myId, name, when} = useMySide(match);
  const until = match.awaiting?.kind === 'report' && match.awaiting.until;
  const latest = match.story.at(-1);
  // A withdrawal can take the score off an open screen, so it is named.
  const withdrawn = latest?.kind === 'withdrawn' && latest.actorId !== myId;
  return (
    until && (
      <>
        <Text variant="label">
          {t(`results.prompt.${withdrawn ? 'withdrawn' : 'title'}`, {name})}
        </Text>
        <Deadline text={t('results.prompt.until', {when: when(until)})} />
      </>
    )
  );
}
