import {windows, type MatchDetail} from '@steka/core';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {WriteButton} from 'parts/WriteButton';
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
    <WriteButton
      write="answerStillOn"
      input={{id: match.id, on: true}}
      icon="check"
      label={t('play.stillOn.early')}
      done={t('play.stillOn.confirmed')}
    />
  );
}
