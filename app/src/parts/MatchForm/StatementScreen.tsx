import {maxLength} from '@steka/core';
import {Card} from 'components/Card';
import {Field} from 'components/Field';
import {MatchHeading} from 'components/MatchHeading';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {useApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import type {FormProps} from '.';

const textFields = {appealResult: 'reason', contestNoShow: 'contestText'};

interface Props extends FormProps {
  title: string;
  write: keyof typeof textFields;
  /** What the player answers. */
  children: ReactNode;
}

/** A player's own account of a match, for the moderators. */
export function StatementScreen({
  match,
  closed,
  title,
  write,
  children,
}: Props): ReactNode {
  const t = useT();
  const {lines} = useMySide(match);
  const text = textFields[write];
  const form = useApiForm(write, {
    defaultValues: {id: match.id, [text]: ''},
    guard: true,
    sent: t('results.noShow.sent'),
  });
  return (
    <Screen
      title={title}
      footer={
        <SubmitBar
          {...form}
          blocked={closed}
          label={t('results.noShow.send')}
        />
      }>
      <Card accent>
        <MatchHeading match={match} lines={lines} />
        {children}
      </Card>
      <Field
        label={t('results.noShow.statement')}
        hint={t('results.noShow.statementHint')}
        max={maxLength.statement}
        multiline
        {...form.field(text)}
      />
    </Screen>
  );
}
