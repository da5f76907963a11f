import {maxLength, reportReasons, type ReportReason} from '@steka/core';
import {ChoiceSection} from 'components/Chip/ChoiceSection';
import {Field} from 'components/Field';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useReportPlayer} from './useReportPlayer';

export function ReportPlayerScene(): ReactNode {
  const t = useT();
  const form = useReportPlayer();
  return (
    <Screen
      title={t('community.report.title')}
      footer={<SubmitBar {...form} label={t('community.report.send')} />}>
      {!!form.name && (
        <Text variant="heading">
          {t('community.report.about', {name: form.name})}
        </Text>
      )}
      <Text tone="muted">{t('community.report.intro')}</Text>
      <ChoiceSection<ReportReason>
        label={t('community.report.reason')}
        options={reportReasons}
        labelOf={value => t(`community.report.reasons.${value}`)}
        {...form.choice('reason')}
        value={form.values.reason || null}
      />
      <Field
        multiline
        label={t('community.report.text')}
        max={maxLength.statement}
        {...form.field('text')}
      />
    </Screen>
  );
}
