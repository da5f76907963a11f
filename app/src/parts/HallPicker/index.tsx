import {Button} from 'components/Button';
import {useT} from 'i18n';
import {OsmCredit} from 'parts/OsmCredit';
import {PickerField, type PickerProps} from 'parts/PickerField';
import {SearchSheet, type ChoiceSheetProps} from 'parts/SearchSheet';
import type {ReactNode} from 'react';
import {useHallChoices} from './useHallChoices';
import {useSuggestHallLink} from './useSuggestHallLink';

export function MissingHallButton({onPress}: {onPress: () => void}): ReactNode {
  const t = useT();
  return (
    <Button icon="plus" label={t('venues.missing.title')} onPress={onPress} />
  );
}

export function HallSheet({
  cityId,
  ...props
}: ChoiceSheetProps & {cityId?: string}): ReactNode {
  const suggestHall = useSuggestHallLink();
  const t = useT();
  const {choices, loading, error, onRetry} = useHallChoices();
  const offered = choices.filter(({hall}) => !cityId || hall.cityId === cityId);
  return (
    <SearchSheet
      {...props}
      {...{loading, error, onRetry}}
      choices={offered}
      title={t('play.pick.chooseHall')}
      searchLabel={t('play.pick.searchHalls')}
      clearLabel={t('play.pick.allHalls')}
      renderFooter={query => (
        <>
          {/* A sheet that can be cleared is a filter, where a new hall is of no use. */}
          {!props.onClear && (
            <MissingHallButton
              onPress={() => {
                props.onClose();
                suggestHall(query);
              }}
            />
          )}
          {offered.some(({hall}) => hall.source === 'osm') && <OsmCredit />}
        </>
      )}
    />
  );
}

export function HallPicker(field: PickerProps): ReactNode {
  const t = useT();
  const chosen = useHallChoices().choices.find(({id}) => id === field.value);
  return (
    <PickerField
      {...field}
      name={t('play.pick.hall')}
      icon="map-pin"
      chosen={chosen?.title}
      detail={chosen?.detail}
      placeholder={t('play.pick.chooseHall')}
      sheet={HallSheet}
    />
  );
}
