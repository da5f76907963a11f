import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {PlanWarnings} from 'parts/PlanWarnings';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import type {ReactNode} from 'react';

/** A proposed new start, for as long as it waits: one player answers it, and the other may withdraw it. */
export function ProposalPrompt({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const {when} = useDates();
  const accept = useWriteWithToast('acceptMove', t('times.proposal.moved'));
  const decline = useWriteWithToast('declineMove', t('times.proposal.kept'));
  if (!match.proposal) {
    return null;
  }
  const {id} = match;
  const {startAt} = match.proposal;
  const theirs = match.actions.includes('acceptMove');
  const side = theirs ? 'theirs' : 'mine';
  return (
    <Banner
      tone={theirs ? 'warning' : 'info'}
      icon="clock"
      title={t(`times.proposal.${side}`, {when: when(startAt)})}
      text={t(`times.proposal.${side}Text`)}>
      {theirs && (
        <PlanWarnings
          hallId={match.hallId}
          startAt={Date.parse(startAt)}
          matchId={id}
        />
      )}
      <ButtonRow>
        <Button
          label={t(theirs ? 'times.proposal.keep' : 'times.proposal.withdraw')}
          busy={decline.busy}
          disabled={accept.disabled}
          onPress={() => decline.run({id})}
        />
        {theirs && (
          <Button
            variant="primary"
            label={t('times.acceptFor', {when: when(startAt, match.startAt)})}
            busy={accept.busy}
            disabled={decline.disabled}
            onPress={() => accept.run({id, startAt})}
          />
        )}
      </ButtonRow>
    </Banner>
  );
}
