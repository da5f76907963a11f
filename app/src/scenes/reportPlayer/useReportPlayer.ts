import {useRead, type Input} from '@steka/client';
import type {ReportReason} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {buildInfo} from 'services/buildInfo';

interface Values {
  reason: ReportReason | '';
  text: string;
}

export function useReportPlayer(): ApiForm<Values> & {
  name: string | undefined;
} {
  const t = useT();
  // A typed address may name no context.
  const {id, context = 'link', name} = useParams('ReportPlayer');
  const card = useRead('player', {id}).data;
  const form = useApiForm<'reportPlayer', Values>('reportPlayer', {
    defaultValues: {reason: '', text: ''},
    toInput: values =>
      ({
        ...values,
        id,
        context,
        appVersion: buildInfo.appVersion,
      }) as Input<'reportPlayer'>,
    guard: values => values.text !== '',
    sent: t('community.report.sent'),
  });
  // A block hides the card.
  return {...form, name: card?.displayName ?? name};
}
