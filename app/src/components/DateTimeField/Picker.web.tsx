import {useStyles} from 'components/Field/styles';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from 'theme';
import {Face} from './Face';
import type {PickerProps} from './types';

/** The browser's field writes in the browser's own format, so it lies unseen over the app's words. */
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
  const {colors, radius} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View
        aria-hidden
        style={[
          !face && styles.box,
          focused &&
            (face
              ? [ring, {outlineColor: colors.text, borderRadius: radius.md}]
              : styles.focused),
          !!error && styles.invalid,
        ]}>
        {face ?? <Face mode={mode} value={value} />}
      </View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={unseen}
      />
    </View>
  );
}

const ring = {outlineWidth: 2, outlineStyle: 'solid'} as const;

const unseen = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  // Safari zooms in on a field with smaller letters.
  fontSize: 16,
  opacity: 0,
  cursor: 'pointer',
} as const;
