import {useRead} from '@steka/client';
import {amenities, amenityNames, hallColumnNames, type City} from '@steka/core';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {Button} from '../../components/Button.tsx';
import {
  Choice,
  ErrorText,
  ReasonField,
  Select,
  TextField,
} from '../../components/fields.tsx';
import {LeaveGuard} from '../../components/LeaveGuard.tsx';
import {Loaded} from '../../components/Loaded.tsx';
import {useHeld} from '../../components/useHeld.ts';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {GamesAhead} from './GamesAhead.tsx';
import {useHallForm, type HallTask, type TextColumn} from './useHallForm.ts';

interface Props extends HallTask {
  submitLabel: string;
  /** Stands beside the submit button. */
  children?: ReactNode;
}

function Fields({
  cities,
  submitLabel,
  children,
  onChange,
  ...task
}: Props & {cities: City[]; onChange: () => void}): ReactElement {
  const {t, locale} = useWords();
  const cityName = useCityName();
  const {form, submit, busy, error, field, unsaved, placeWarning} = useHallForm(
    task,
    cities,
  );
  const names = hallColumnNames[locale];
  const cityIds = cities
    .map(city => city.id)
    .sort((a, b) => cityName(a).localeCompare(cityName(b), locale));
  const text = (
    column: TextColumn,
    props?: Partial<ComponentProps<typeof TextField>>,
  ): ReactElement => (
    <TextField
      label={names[column]}
      autoComplete="off"
      {...props}
      {...field(column)}
    />
  );

  return (
    <form className="stack" onChange={onChange} onSubmit={submit} noValidate>
      <div className="columns">
        {text('name')}
        <Select label={names.city} {...field('city')}>
          <option value="">{t('halls.chooseCity')}</option>
          {cityIds.map(id => (
            <option key={id} value={id}>
              {cityName(id)}
            </option>
          ))}
        </Select>
      </div>
      <div className="columns">
        {text('lat', {inputMode: 'decimal', hint: t('halls.hints.lat')})}
        {text('lng', {inputMode: 'decimal', hint: t('halls.hints.lng')})}
      </div>
      {placeWarning && (
        <p className="card" role="status">
          {placeWarning}
        </p>
      )}
      <p className="muted">{t('halls.emptyIsUnknown')}</p>
      <div className="columns">
        {text('address')}
        {text('phone', {inputMode: 'tel'})}
      </div>
      <div className="columns">
        {text('tablesPool', {inputMode: 'numeric'})}
        {text('tablesCarom', {inputMode: 'numeric'})}
        {text('priceText')}
      </div>
      {text('hours', {hint: t('halls.hints.hours')})}
      <fieldset>
        <legend>{names.amenities}</legend>
        <div className="hall-amenities">
          {amenities.map(amenity => (
            <Choice
              key={amenity}
              type="checkbox"
              value={amenity}
              label={amenityNames[locale][amenity]}
              {...form.register('amenities')}
            />
          ))}
        </div>
      </fieldset>
      <div className="columns">
        {text('website', {inputMode: 'url'})}
        {text('facebook', {inputMode: 'url'})}
        {text('instagram', {inputMode: 'url'})}
      </div>
      {task.hall && (
        <Choice
          type="checkbox"
          label={names.retired}
          hint={t('halls.hints.retired')}
          {...form.register('retired')}
        />
      )}
      {task.hall && !task.hall.retired && form.watch('retired') && (
        <GamesAhead hallId={task.hall.id} />
      )}
      <ReasonField {...field('reason')} />
      <ErrorText>{error}</ErrorText>
      <div className="row end">
        {children}
        <Button type="submit" tone="primary" busy={busy}>
          {submitLabel}
        </Button>
      </div>
      <LeaveGuard unsaved={unsaved} />
    </form>
  );
}

/** Shows the hall's present values, also when they arrive after an older copy, until something is typed. */
export function HallForm(props: Props): ReactElement {
  const {value: hall, hold} = useHeld(props.hall);
  return (
    <Loaded read={useRead('cities', {})}>
      {({items}) => (
        <Fields
          {...props}
          key={JSON.stringify(hall)}
          hall={hall}
          cities={items}
          onChange={hold}
        />
      )}
    </Loaded>
  );
}
