import {average, decimal} from '@steka/core';
import {Card} from 'components/Card';
import {Figures} from 'components/Figures';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTightSpace, useTheme} from 'theme';
import type {ScoreDraft} from './draft';
import {NumberInput} from './NumberInput';
import {useStyles} from './styles';

const sides = ['mine', 'theirs'] as const;

function Detail({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const tight = useTightSpace();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.detail,
        tight && styles.wholeLine,
        focused && styles.focused,
      ]}>
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        style={styles.detailLabel}>
        {label}
      </Text>
      <NumberInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder="–"
        placeholderTextColor={colors.muted}
        style={styles.detailInput}
      />
    </View>
  );
}

export function CaromDetails({
  value,
  onChange,
}: {
  value: ScoreDraft;
  onChange: (draft: ScoreDraft) => void;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  return (
    <Section title={t('results.editor.details')} aside={t('common.optional')}>
      <View style={styles.details}>
        <Detail
          label={t('results.editor.innings')}
          value={value.innings}
          onChange={innings =>
            onChange({...value, innings: innings === '0' ? '' : innings})
          }
        />
        {sides.map(side => (
          <Detail
            key={side}
            label={t(`results.editor.${side}.run`)}
            value={value.runs[side]}
            onChange={run =>
              onChange({...value, runs: {...value.runs, [side]: run}})
            }
          />
        ))}
      </View>
      {value.innings !== '' && (
        <Card>
          <Figures
            figures={sides.map(side => ({
              label: t(`results.editor.${side}.average`),
              value: decimal(
                average(Number(value.points[side]), Number(value.innings)),
                locale,
              ),
            }))}
          />
        </Card>
      )}
    </Section>
  );
}
