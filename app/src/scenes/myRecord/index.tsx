import type {RecordEntry} from '@steka/core';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Explanation} from './Explanation';
import {useMyRecord} from './useMyRecord';

const marks = {
  completed: {name: 'circle-check', tone: 'win'},
  noShow: {name: 'user-x', tone: 'accentText'},
  lateCancel: {name: 'clock', tone: 'gold'},
} as const;

export function MyRecordScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {player, entries, detailOf} = useMyRecord();

  function renderEntry(entry: RecordEntry): ReactNode {
    const {outcome, id} = entry;
    return (
      <ListRow
        title={t(`players.record.${outcome}`)}
        detail={detailOf(entry)}
        trailing={<Icon {...marks[outcome]} />}
        onPress={() => navigation.navigate('RecordEntry', {id})}
      />
    );
  }

  return (
    <Screen fixed title={t('players.record.title')}>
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
