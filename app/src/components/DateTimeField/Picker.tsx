import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fromHallTime, toHallTime} from '@steka/core';
import {Button} from 'components/Button';
import {useStyles} from 'components/Field/styles';
import {Sheet} from 'components/Sheet';
import {Tappable} from 'components/Tappable';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useTheme} from 'theme';
import {Face, useWords} from './Face';
import type {DateTimeProps, PickerProps} from './types';

/** A time alone is set on a day with no clock change. */
const plainDay = '2027-01-15';

function toDate(mode: DateTimeProps['mode'], value: string): Date {
  return new Date(
    mode === 'date'
      ? fromHallTime(value, '12:00')
      : fromHallTime(plainDay, value),
  );
}

export function Picker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  error,
  face,
}: PickerProps): ReactNode {
  const styles = useStyles();
  const {scheme, colors} = useTheme();
  const t = useT();
  const locale = useLocale();
  const words = useWords({mode, value});
  const [draft, setDraft] = useState<Date | null>(null);

  const choose = (date: Date): void =>
    onChange(toHallTime(date.getTime())[mode]);
  const options = {
    mode,
    timeZoneName: 'Europe/Athens',
    minimumDate: min ? new Date(fromHallTime(min, '00:00')) : undefined,
    maximumDate: max ? new Date(fromHallTime(max, '23:59')) : undefined,
  };

  const open = (): void => {
    Keyboard.dismiss();
    const start = toDate(mode, value || toHallTime(Date.now())[mode]);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => choose(date),
      });
    } else {
      setDraft(start);
    }
  };

  return (
    <>
      <Tappable
        aria-label={`${label}, ${words}`}
        accessibilityHint={error}
        onPress={open}
        style={!face && [styles.box, !!error && styles.invalid]}>
        {face ?? <Face mode={mode} value={value} />}
      </Tappable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <Button
              variant="primary"
              label={t('device.done')}
              online={false}
              onPress={() => {
                choose(draft);
                setDraft(null);
              }}
            />
          }>
          <NativePicker
            {...options}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // Britain's settings give the 24-hour clock and weeks from Monday, in either language.
            locale={`${locale}-GB`}
            themeVariant={scheme}
            accentColor={colors.accentText}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
