import type {RequestCard} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {ReactNode} from 'react';
import {TrustCard} from './TrustCard';

/** One request, as the host sees it. */
export function AskerCard({request}: {request: RequestCard}): ReactNode {
  const t = useT();
  const {id} = request;
  const name = request.player.displayName;
  const accept = useWriteWithToast(
    'acceptRequest',
    t('play.asker.accepted', {name}),
  );
  const decline = useWriteWithToast('declineRequest', t('play.asker.declined'));
  return (
    <TrustCard {...request}>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('play.asker.decline')}
          spokenLabel={`${t('play.asker.decline')} ${name}`}
          busy={decline.busy}
          disabled={accept.disabled}
          onPress={() => decline.run({id})}
        />
        <Button
          label={t('play.asker.accept')}
          spokenLabel={`${t('play.asker.accept')} ${name}`}
          busy={accept.busy}
          disabled={decline.disabled}
          onPress={() => accept.run({id})}
        />
      </ButtonRow>
    </TrustCard>
  );
}
