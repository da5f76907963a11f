import {useRead} from '@steka/client';
import {SearchField} from 'components/Field';
import {Sheet} from 'components/Sheet';
import {useT} from 'i18n';
import {PickerField, type PickerProps} from 'parts/PickerField';
import type {ChoiceSheetProps} from 'parts/SearchSheet';
import type {ReactNode} from 'react';
import {PlayerList} from './PlayerList';
import {usePlayerSearch} from './usePlayerSearch';

function OpponentSheet({onChange, onClose}: ChoiceSheetProps): ReactNode {
  const t = useT();
  const search = usePlayerSearch();
  return (
    <Sheet
      fixed
      title={t('play.pick.chooseOpponent')}
      onClose={onClose}
      top={<SearchField {...search.field} />}>
      <PlayerList
        search={search}
        onPick={({id}) => {
          onChange(id);
          onClose();
        }}
      />
    </Sheet>
  );
}

export function OpponentPicker({
  knownName,
  ...field
}: PickerProps & {
  /** Shown until the player's card has come, as with no signal. */
  knownName?: string;
}): ReactNode {
  const t = useT();
  const id = field.value ?? '';
  const player = useRead('player', {id}, {skip: !id}).data;
  return (
    <PickerField
      {...field}
      name={t('play.pick.opponent')}
      icon="user"
      chosen={player?.displayName ?? knownName}
      detail={player && t('common.category', {category: player.category})}
      placeholder={t('play.pick.chooseOpponent')}
      sheet={OpponentSheet}
    />
  );
}
