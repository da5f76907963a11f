import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useApiForm} from 'forms/useApiForm';
import {useCarriedEmail} from 'forms/useCarriedEmail';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';

export function ForgotPasswordScene(): ReactNode {
  const t = useT();
  const [outcome, setOutcome] = useState<'mailed' | 'noMail'>();
  const form = useApiForm('askPasswordReset', {
    defaultValues: {email: ''},
    onDone: ({byMail}) => setOutcome(byMail ? 'mailed' : 'noMail'),
  });
  useCarriedEmail(form.field('email'));
  return (
    <Screen
      title={t('settings.forgot.title')}
      footer={
        !outcome && <SubmitBar {...form} label={t('settings.forgot.send')} />
      }>
      {outcome ? (
        <StateView
          empty={{
            icon: 'mail',
            title: t(`settings.forgot.${outcome}`),
            text: t(`settings.forgot.${outcome}Text`, {
              email: form.values.email,
            }),
          }}
        />
      ) : (
        <>
          <Text tone="muted">{t('settings.forgot.intro')}</Text>
          <Field
            label={t('account.email')}
            onSubmitEditing={form.submit}
            {...emailKeys}
            {...form.field('email')}
          />
        </>
      )}
    </Screen>
  );
}
