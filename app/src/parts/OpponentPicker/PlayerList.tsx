import type {ListedPlayer} from '@steka/core';
import {Card} from 'components/Card';
import {Stack} from 'components/Layout';
import {PagedList} from 'components/PagedList';
import {PlayerLine} from 'components/PlayerLine';
import {Hint} from 'components/Text';
import {useCities} from 'data/cities';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import type {PlayerSearch} from './usePlayerSearch';

interface Props {
  search: PlayerSearch;
  onPick: (player: ListedPlayer) => void;
}

export function PlayerList({search, onPick}: Props): ReactNode {
  const t = useT();
  const {cityName} = useCities();
  return (
    <PagedList
      {...search.list}
      keyOf={({id}) => id}
      renderItem={player => (
        <Card onPress={() => onPick(player)}>
          <Stack gap="xs">
            <PlayerLine player={player} />
            <Hint>
              {cityName(player.cityId)}
              {player.following && ` · ${t('play.search.following')}`}
            </Hint>
          </Stack>
        </Card>
      )}
    />
  );
}
