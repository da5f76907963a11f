import {SearchField} from 'components/Field';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PlayerList} from 'parts/OpponentPicker/PlayerList';
import {usePlayerSearch} from 'parts/OpponentPicker/usePlayerSearch';
import type {ReactNode} from 'react';

export function PlayerSearchScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const search = usePlayerSearch();
  return (
    <Screen
      fixed
      title={t('play.search.title')}
      top={<SearchField {...search.field} />}>
      <PlayerList
        search={search}
        onPick={({id}) => navigation.navigate('Player', {id})}
      />
    </Screen>
  );
}
