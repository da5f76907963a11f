import {hallName, hours, windows, type RecordEntry} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Divider} from 'components/Layout';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {PlayerLink} from 'parts/PlayerLink';
import type {ReactNode} from 'react';
import {useRecordEntry} from './useRecordEntry';

const looks = {
  completed: {tone: 'success', icon: 'circle-check'},
  noShow: {tone: 'warning', icon: 'user-x'},
  lateCancel: {tone: 'warning', icon: 'clock'},
} as const;

function Explained({entry}: {entry: RecordEntry}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {when} = useDates();
  const navigation = useAppNavigation();
  const {outcome, matchId, opponent, hall, startAt, cancelledAt} = entry;
  return (
    <>
      <Card>
        <Text variant="label">{when(startAt)}</Text>
        <Hint>{hallName(hall, locale)}</Hint>
        {opponent && (
          <>
            <Divider />
            <PlayerLink player={opponent} />
          </>
        )}
      </Card>
      <Banner
        {...looks[outcome]}
        title={t(`players.record.${outcome}`)}
        text={t(`players.entry.${outcome}`, {
          hours: windows.lateCancel / hours(1),
        })}
      />
      {cancelledAt && (
        <Hint>{t('players.entry.cancelledAt', {when: when(cancelledAt)})}</Hint>
      )}
      {/* After a late cancel the match may have gone on with another player. */}
      {outcome !== 'lateCancel' && (
        <Button
          online={false}
          label={t('results.openMatch')}
          onPress={() => navigation.navigate('Match', {id: matchId})}
        />
      )}
    </>
  );
}

export function RecordEntryScene(): ReactNode {
  const t = useT();
  const {data: entry, ...read} = useRecordEntry();
  return (
    <Screen title={t('players.entry.title')}>
      {entry ? (
        <Explained entry={entry} />
      ) : (
        <StateView
          {...read}
          // It has left the record, as an overturned no-show does.
          gone={{
            icon: 'shield-check',
            title: t('players.entry.gone'),
            text: t('players.entry.goneText'),
          }}
        />
      )}
    </Screen>
  );
}
