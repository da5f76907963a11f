import {
  cityFinder,
  emptyCells,
  fromCells,
  hallEntry,
  refusalMessage,
  toCells,
  type Amenity,
  type City,
  type Hall,
  type HallCells,
  type HallColumn,
  type HallEntry,
} from '@steka/core';
import {useState} from 'react';
import {useApiForm, type ApiForm} from '../../data/forms.ts';
import {usePreferences} from '../../data/store.ts';

export type TextColumn = Exclude<HallColumn, 'amenities' | 'retired'>;

type Values = Pick<HallCells, TextColumn> & {
  amenities: Amenity[];
  retired: boolean;
  reason: string;
};

export interface HallTask {
  write: 'createHall' | 'editHall' | 'applyCorrection';
  /** Of the hall or the correction. */
  id?: string;
  hall?: HallEntry;
  /** Starts with the hall marked as retired. */
  retire?: boolean;
  onDone: (hall: Hall) => void;
}

interface HallForm extends ApiForm<Values> {
  cell: (column: TextColumn) => ReturnType<ApiForm<Values>['field']>;
}

/** The editor's fields are a file's cells, so both accept the same texts and refuse them in the same words. */
export function useHallForm(
  {write, id = '', hall, retire = false, onDone}: HallTask,
  cities: City[],
): HallForm {
  const {locale} = usePreferences();
  // The fields keep their first values when the hall is fetched again, so this does too.
  const [seen] = useState(hall);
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
      amenities: hall?.amenities ?? [],
      retired: retire || !!hall?.retired,
      reason: '',
    },
    // Called only once every cell has passed its `validate` below.
    toInput: values => ({
      ...(read(values).hall as HallEntry),
      id,
      ...(seen && {seen: hallEntry.parse(seen)}),
      reason: values.reason,
    }),
    onDone,
  });

  return {
    ...form,
    cell: column =>
      form.field(column, {
        validate(_, values) {
          const refusal = read(values).refusals?.find(
            ({field}) => field === column,
          );
          return refusal ? refusalMessage(refusal, locale) : true;
        },
      }),
  };
}
