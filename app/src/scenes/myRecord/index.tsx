import {dateName, hallName, type RecordEntry} from '@steka/core';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {useNow} from 'data/clock';
import {usePages} from 'data/reads';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';
import type {ReactNode} from 'react';
import {Explanation} from './Explanation';

const marks = {
  completed: {name: 'circle-check', tone: 'win'},
  noShow: {name: 'user-x', tone: 'accentText'},
  lateCancel: {name: 'clock', tone: 'gold'},
} as const;

export function MyRecordScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const navigation = useAppNavigation();
  const player = useMyCard().data;
  const entries = usePages('myRecord', {});

  function renderEntry({
    outcome,
    startAt,
    hall,
    matchId,
  }: RecordEntry): ReactNode {
    return (
      <ListRow
        title={t(`players.record.${outcome}`)}
        detail={`${dateName(Date.parse(startAt), now, locale)} · ${hallName(hall, locale)}`}
        trailing={<Icon {...marks[outcome]} />}
        onPress={() => navigation.navigate('Match', {id: matchId})}
      />
    );
  }

  return (
    <Screen fixed title={t('players.record.title')} onBack={navigation.goBack}>
      <PagedList
        {...entries}
        dense
        keyOf={entry => entry.id}
        renderItem={renderEntry}
        header={player && <Explanation player={player} />}
        empty={{
          icon: 'shield-check',
          title: t('players.record.empty'),
          text: t('players.record.emptyHint'),
        }}
      />
    </Screen>
  );
}
