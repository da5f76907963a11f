import {hallName} from '@steka/core';
import {Row} from 'components/Layout';
import {RowWords} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PlayerLink} from 'parts/PlayerLink';
import {PlayerMenu} from 'parts/PlayerMenu';
import type {ReactNode} from 'react';
import {RankRow} from './RankRow';
import {boards, useRankings, type Entry} from './useRankings';

export function RankingsScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {navigate} = useAppNavigation();
  const {board, setBoard, list, mine, myId, cityName} = useRankings();

  function renderEntry(entry: Entry): ReactNode {
    if ('hall' in entry) {
      const {hall} = entry;
      return (
        <RankRow {...entry}>
          <Tappable onPress={() => navigate('Hall', {id: hall.id})}>
            <Row>
              <RowWords
                title={hallName(hall, locale)}
                detail={cityName(hall.cityId)}
              />
            </Row>
          </Tappable>
        </RankRow>
      );
    }
    const {player} = entry;
    return (
      <RankRow
        {...entry}
        own={player.id === myId}
        menu={<PlayerMenu player={player} context="rankings" />}>
        <PlayerLink nameOnly player={player} />
      </RankRow>
    );
  }

  const ownPlace = mine ? (
    <RankRow {...mine} own>
      <Text variant="label" weight="bold">
        {t('finding.rankings.yours')}
      </Text>
    </RankRow>
  ) : (
    <Hint center>{t('finding.rankings.unranked')}</Hint>
  );
  return (
    <Screen
      fixed
      title={t('community.rankings.title')}
      footer={myId && board === 'players' && list.items.length > 0 && ownPlace}
      top={
        <Segmented
          label={t('community.rankings.title')}
          options={boards}
          labelOf={value => t(`community.rankings.${value}`)}
          value={board}
          onChange={setBoard}
        />
      }>
      <PagedList
        {...list}
        dense
        keyOf={entry => ('hall' in entry ? entry.hall : entry.player).id}
        header={<Hint>{t('community.rankings.intro')}</Hint>}
        empty={{
          icon: 'trophy',
          title: t('community.rankings.empty'),
          text: t('community.rankings.emptyText'),
        }}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
