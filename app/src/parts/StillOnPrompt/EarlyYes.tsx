import {windows, type MatchDetail} from '@steka/core';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {ReactNode} from 'react';

interface Props {
  match: MatchDetail;
  /** Before its hour, says when that is. */
  announce?: boolean;
}

/** Lets the joiner answer "Still on?" before it is asked. */
export function EarlyYes({match, announce}: Props): ReactNode {
  const t = useT();
  const {now, when} = useDates();
  const yes = useWriteWithToast('answerStillOn', t('play.stillOn.confirmed'));
  const from = Date.parse(match.startAt) - windows.earlyYes;
  if (!match.actions.includes('sayYesEarly')) {
    return null;
  }
  return now < from ? (
    announce && (
      <Text variant="small">
        {t('play.stillOn.earlyFrom', {when: when(from)})}
      </Text>
    )
  ) : (
    <Button
      icon="check"
      label={t('play.stillOn.early')}
      busy={yes.busy}
      disabled={yes.disabled}
      onPress={() => yes.run({id: match.id, on: true})}
    />
  );
}
