import {useMe} from 'data/account';
import {useCities} from 'data/cities';
import {useT} from 'i18n';
import {PickerField, type PickerProps} from 'parts/PickerField';
import {SearchSheet, type ChoiceSheetProps} from 'parts/SearchSheet';
import type {ReactNode} from 'react';

/** Most players live in these, so they need no scrolling. */
const largestCities = ['athens', 'thessaloniki'];

export function CitySheet(props: ChoiceSheetProps): ReactNode {
  const t = useT();
  const me = useMe();
  const {cities, cityName, loading, error, onRetry} = useCities();
  const first = [...new Set([me?.cityId, ...largestCities])];
  const choices = [
    ...first.flatMap(id => cities.filter(city => city.id === id)),
    ...cities.filter(({id}) => !first.includes(id)),
  ].map(({id, nameEn, nameEl}) => ({
    id,
    title: cityName(id),
    words: `${nameEn} ${nameEl}`,
  }));
  return (
    <SearchSheet
      {...props}
      {...{loading, error, onRetry, choices}}
      title={t('play.pick.chooseCity')}
      searchLabel={t('play.pick.searchCities')}
      clearLabel={t('play.pick.allCities')}
    />
  );
}

export function CityPicker(field: PickerProps): ReactNode {
  const t = useT();
  const {cityName} = useCities();
  return (
    <PickerField
      {...field}
      name={t('play.pick.city')}
      icon="map-pin"
      chosen={cityName(field.value)}
      placeholder={t('play.pick.chooseCity')}
      sheet={CitySheet}
    />
  );
}
