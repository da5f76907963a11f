import {fromHallTime, fullDayName} from '@steka/core';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';
import type {DateTimeProps} from './types';

type Props = Pick<DateTimeProps, 'mode' | 'value'>;

/** "Thursday 11 March" or "20:00", whatever the device's own format is. */
export function useWords({mode, value}: Props): string {
  const t = useT();
  const locale = useLocale();
  return value && mode === 'date'
    ? fullDayName(fromHallTime(value, '12:00'), Date.now(), locale)
    : value || t('device.choose');
}

export function Face(props: Props): ReactNode {
  // "Thu 11 March": in full, a Greek date does not fit beside the time.
  const words = useWords(props);
  const short = words.replace(/^(\S{3})\S*(?= \d)/, '$1');
  return (
    <Row grow style={useStyles().face}>
      <Icon name={props.mode === 'date' ? 'calendar' : 'clock'} tone="muted" />
      <Text tone={props.value ? 'text' : 'muted'}>{short}</Text>
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({face: {padding: space.md}}));
