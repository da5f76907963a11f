import {hallName} from '@steka/core';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {PlayerLine} from 'components/PlayerLine';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import {Text} from 'components/Text';
import {useT, useLocale} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PlayerMenu} from 'parts/PlayerMenu';
import type {ReactNode} from 'react';
import {useRankings, type Board} from './useRankings';

const boards: Board[] = ['players', 'halls'];

export function RankingsScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {goBack, navigate} = useAppNavigation();
  const {board, setBoard, list, placeOf, cityName} = useRankings();
  return (
    <Screen
      fixed
      title={t('community.rankings.title')}
      onBack={goBack}
      top={
        <Segmented
          label={t('community.rankings.title')}
          options={boards.map(value => ({
            value,
            label: t(`community.rankings.${value}`),
          }))}
          value={board}
          onChange={setBoard}
        />
      }>
      <PagedList
        {...list}
        keyOf={entry => ('hall' in entry ? entry.hall : entry.player).id}
        header={
          <Text variant="small" tone="muted">
            {t('community.rankings.intro')}
          </Text>
        }
        empty={{
          icon: 'trophy',
          title: t('community.rankings.empty'),
          text: t('community.rankings.emptyText'),
        }}
        renderItem={entry => (
          <Card>
            <Row spread>
              <Text variant="heading" tone="gold">
                #{placeOf(entry)}
              </Text>
              <Text variant="label">
                {t('community.rankings.matches', {count: entry.matches})}
              </Text>
            </Row>
            {'hall' in entry ? (
              <ListRow
                title={hallName(entry.hall, locale)}
                detail={cityName(entry.hall.cityId)}
                onPress={() => navigate('Hall', {id: entry.hall.id})}
              />
            ) : (
              <PlayerLine
                player={entry.player}
                onPress={() => navigate('Player', {id: entry.player.id})}
                trailing={
                  <PlayerMenu player={entry.player} context="rankings" />
                }
              />
            )}
          </Card>
        )}
      />
    </Screen>
  );
}
