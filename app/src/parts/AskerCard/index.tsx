import type {RequestCard} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {Card} from 'components/Card';
import {useT} from 'i18n';
import {useToldWrite} from 'parts/SeatActions/useToldWrite';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';
import {TrustLines} from './TrustLines';

/** One request, as the host sees it. */
export function AskerCard({request}: {request: RequestCard}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {id} = request;
  const name = request.player.displayName;
  const accept = useToldWrite(
    'acceptRequest',
    t('play.asker.accepted', {name}),
  );
  const decline = useToldWrite('declineRequest', t('play.asker.declined'));
  return (
    <Card style={styles.card}>
      <TrustLines {...request} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('play.asker.decline')}
          spokenLabel={`${t('play.asker.decline')} ${name}`}
          busy={decline.busy}
          disabled={accept.busy}
          onPress={() => decline.run({id})}
        />
        <Button
          label={t('play.asker.accept')}
          spokenLabel={`${t('play.asker.accept')} ${name}`}
          busy={accept.busy}
          disabled={decline.busy}
          onPress={() => accept.run({id})}
        />
      </ButtonRow>
    </Card>
  );
}

// The player's line is a touch area with room of its own above the name.
const useStyles = makeStyles(({space}) => ({card: {paddingTop: space.xs}}));
