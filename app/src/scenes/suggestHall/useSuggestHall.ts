import {
  check,
  nearestCity,
  positionInGreece,
  preciseWithinMetres,
  refusalMessage,
  type Position,
} from '@steka/core';
import {useMe} from 'data/account';
import {useCities, useCityOnShow} from 'data/cities';
import {usePosition} from 'data/position';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {useState} from 'react';
import type {PositionOutcome} from 'services/types';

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
    sent: t('venues.missing.sent'),
  });

  /** Takes the position, or says why not. */
  function take(outcome: PositionOutcome): string | undefined {
    if (outcome.status !== 'granted') {
      return t(`venues.noPosition.${outcome.status}`);
    }
    if (outcome.position.accuracy > preciseWithinMetres) {
      return refusalMessage({code: 'positionTooRough'}, locale);
    }
    const checked = check(positionInGreece, outcome.position);
    if (checked.refusals) {
      return t('venues.missing.abroad');
    }
    form.change('position', checked.value);
    form.change('cityId', nearestCity(checked.value, cities)?.id ?? homeCityId);
  }

  async function takePosition(): Promise<void> {
    setPositionError(undefined);
    setPositionError(take(await locate()));
  }

  return {form, locating, positionError, takePosition};
}
