import {
  cellText,
  cityFinder,
  emptyCells,
  farFromCity,
  fromCells,
  hallEntry,
  refusalMessage,
  toCells,
  writeHours,
  type Amenity,
  type City,
  type Hall,
  type HallCells,
  type HallColumn,
  type HallEntry,
} from '@steka/core';
import {useApiForm, type ApiForm} from '../../data/forms.ts';
import {useWords} from '../../i18n/index.ts';

export type TextColumn = Exclude<HallColumn, 'amenities' | 'retired'>;

type Values = Pick<HallCells, TextColumn> & {
  amenities: Amenity[];
  retired: boolean;
  reason: string;
};

export interface HallTask {
  write: 'createHall' | 'editHall' | 'applyCorrection' | 'acceptHallSuggestion';
  /** Of the hall, the correction or the suggestion. */
  id?: string;
  /** What the fields start from. The server keeps what colleagues have changed since. */
  hall?: HallEntry & {id: string};
  /** What a player has told, which is filled in already. */
  told?: Partial<Values>;
  onDone: (hall: Hall) => void;
}

/** The editor's fields are a file's cells, so both accept the same texts and refuse them in the same words. */
export function useHallForm(
  {write, id = '', hall, told, onDone}: HallTask,
  cities: City[],
): ApiForm<Values> & {placeWarning: string | undefined} {
  const {locale} = useWords();
  const findCity = cityFinder(cities);
  const read = (values: Values): ReturnType<typeof fromCells> =>
    fromCells(
      {
        ...values,
        amenities: values.amenities.join(),
        retired: String(values.retired),
      },
      findCity,
    );

  const form = useApiForm<HallTask['write'], Values>(write, {
    defaultValues: {
      ...(hall ? toCells(hall) : emptyCells),
      hours: writeHours(hall?.hours ?? [], locale),
      amenities: hall?.amenities ?? [],
      retired: !!hall?.retired,
      reason: '',
      ...told,
    },
    readable: values => read(values).refusals,
    toInput: values => ({
      ...(read(values).hall as HallEntry),
      id,
      ...(hall && {seen: hallEntry.parse(hall)}),
      reason: values.reason,
    }),
    onDone,
  });

  const {city, lat, lng} = form.form.watch();
  const place = fromCells(
    {...emptyCells, name: city, city, lat, lng},
    findCity,
  ).hall;
  const doubt = place && farFromCity(place, cities);
  return {
    ...form,
    field(name, options) {
      const {refusal} = form;
      const binding = form.field(name, options);
      if (
        name !== 'hours' ||
        refusal?.field !== name ||
        refusal.code !== 'hallChanged'
      ) {
        return binding;
      }
      // The server quotes a colleague's hours with English days.
      const value = cellText(name, String(refusal.params?.value), locale);
      return {
        ...binding,
        error: refusalMessage({...refusal, params: {value}}, locale),
      };
    },
    placeWarning: doubt ? refusalMessage(doubt, locale) : undefined,
  };
}
