import {
  cityFinder,
  emptyCells,
  fromCells,
  hallEntry,
  toCells,
  type Amenity,
  type City,
  type Hall,
  type HallCells,
  type HallColumn,
  type HallEntry,
} from '@steka/core';
import {useApiForm, type ApiForm} from '../../data/forms.ts';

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
  /** What the fields start from. The server keeps what colleagues have changed since. */
  hall?: HallEntry & {id: string};
  /** Starts with the hall marked as retired. */
  retire?: boolean;
  onDone: (hall: Hall) => void;
}

/** The editor's fields are a file's cells, so both accept the same texts and refuse them in the same words. */
export function useHallForm(
  {write, id = '', hall, retire = false, onDone}: HallTask,
  cities: City[],
): ApiForm<Values> {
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

  return useApiForm<HallTask['write'], Values>(write, {
    defaultValues: {
      ...(hall ? toCells(hall) : emptyCells),
      amenities: hall?.amenities ?? [],
      retired: retire || !!hall?.retired,
      reason: '',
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
}
