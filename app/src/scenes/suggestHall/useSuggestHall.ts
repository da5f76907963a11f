import {
  check,
  nearestCity,
  positionInGreece,
  preciseWithinMetres,
  refusalMessage,
  type Position,
} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useCities, useCityOnShow} from 'data/cities';
import {usePosition} from 'data/position';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {useState} from 'react';

interface Values {
  name: string;
  cityId: string;
  address: string;
  position: Position | null;
}

interface SuggestHall {
  form: ApiForm<Values>;
  locating: boolean;
  positionError: string | undefined;
  takePosition: () => void;
}

export function useSuggestHall(): SuggestHall {
  const {name = ''} = useParams('SuggestHall');
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const {goBack} = useAppNavigation();
  const {cities} = useCities();
  const homeCityId = useMe()?.cityId ?? '';
  const [cityOnShow] = useCityOnShow();
  const {locating, locate} = usePosition();
  const [positionError, setPositionError] = useState<string>();
  const form = useApiForm<'suggestHall', Values>('suggestHall', {
    defaultValues: {
      name,
      cityId: cityOnShow ?? homeCityId,
      address: '',
      position: null,
    },
    toInput: values => ({...values, address: values.address.trim() || null}),
    guard: true,
    onDone() {
      toast(t('venues.missing.sent'));
      goBack();
    },
  });

  async function takePosition(): Promise<void> {
    setPositionError(undefined);
    const found = await locate();
    if (found.status !== 'granted') {
      setPositionError(
        t(
          found.status === 'denied'
            ? 'venues.locationDenied'
            : 'venues.hall.locationFailed',
        ),
      );
      return;
    }
    if (found.position.accuracy > preciseWithinMetres) {
      setPositionError(refusalMessage({code: 'positionTooRough'}, locale));
      return;
    }
    const checked = check(positionInGreece, found.position);
    if (checked.refusals) {
      setPositionError(t('venues.missing.abroad'));
      return;
    }
    form.change('position', checked.value);
    form.change('cityId', nearestCity(checked.value, cities)?.id ?? homeCityId);
  }

  return {form, locating, positionError, takePosition};
}
