import type {Match, RequestCard} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {Pill} from 'components/Pill';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import type {ReactNode} from 'react';
import {TrustCard} from './TrustCard';

/** One request, as the host sees it. */
export function AskerCard({
  request,
  match,
}: {
  request: RequestCard;
  match: Match;
}): ReactNode {
  const t = useT();
  const {when} = useDates();
  const {id, startAt} = request;
  const asked = startAt && when(startAt, match.startAt);
  const acceptLabel = asked
    ? t('times.acceptFor', {when: asked})
    : t('play.asker.accept');
  const name = request.player.displayName;
  const accept = useWriteWithToast(
    'acceptRequest',
    t('play.asker.accepted', {name}),
  );
  const decline = useWriteWithToast('declineRequest', t('play.asker.declined'));
  return (
    <TrustCard {...request}>
      {!!asked && (
        <Pill
          tone="gold"
          icon="clock"
          label={t('times.asksFor', {when: asked})}
        />
      )}
      <ButtonRow>
        <Button
          label={t('play.asker.decline')}
          spokenLabel={`${t('play.asker.decline')} ${name}`}
          busy={decline.busy}
          disabled={accept.disabled}
          onPress={() => decline.run({id})}
        />
        <Button
          variant="primary"
          label={acceptLabel}
          spokenLabel={`${acceptLabel} ${name}`}
          busy={accept.busy}
          disabled={decline.disabled}
          onPress={() => accept.run({id, startAt})}
        />
      </ButtonRow>
    </TrustCard>
  );
}
