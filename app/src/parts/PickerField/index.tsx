import {FieldError} from 'components/Field';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Layout';
import {RowWords} from 'components/ListRow';
import {Tappable} from 'components/Tappable';
import {Hint, Text} from 'components/Text';
import type {ChoiceSheetProps} from 'parts/SearchSheet';
import {useState, type ComponentType, type ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';

export interface PickerProps {
  value: string | null | undefined;
  onChange: (id: string) => void;
  error?: string;
  /** Shown above the field. Leave it out under a section title that says the same. */
  label?: string;
}

interface Props extends PickerProps {
  /** What is being picked, for screen readers. */
  name: string;
  icon: IconName;
  chosen: string | undefined;
  detail?: string;
  placeholder: string;
  sheet: ComponentType<ChoiceSheetProps>;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  name,
  label,
  icon,
  chosen,
  detail,
  placeholder,
  error,
  value,
  onChange,
  sheet: Choices,
}: Props): ReactNode {
  const styles = useStyles();
  // With large text the choice needs the whole width.
  const tight = useTightSpace();
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="xs">
      {!!label && <Hint aria-hidden>{label}</Hint>}
      <Tappable
        aria-label={`${label ?? name}: ${[chosen || placeholder, detail].filter(Boolean).join(', ')}`}
        onPress={() => setOpen(true)}
        style={[styles.box, !!error && styles.invalid]}>
        {!tight && <Icon name={icon} tone={chosen ? 'accentText' : 'muted'} />}
        {chosen ? (
          <RowWords title={chosen} detail={detail} />
        ) : (
          <Text tone="muted" style={styles.placeholder}>
            {placeholder}
          </Text>
        )}
        {!(tight && chosen) && <Icon name="chevron-down" tone="muted" />}
      </Tappable>
      <FieldError text={error} />
      {open && (
        <Choices
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({colors, frames, space}) => ({
  box: {
    ...frames.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  invalid: {borderColor: colors.accentText},
  placeholder: {flex: 1},
}));
