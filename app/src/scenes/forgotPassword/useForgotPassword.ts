import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useCarriedEmail} from 'forms/useCarriedEmail';
import {useState} from 'react';

type ForgotPassword = ApiForm<{email: string}> & {
  /** Set once the server has answered. */
  outcome: 'mailed' | 'noMail' | undefined;
};

export function useForgotPassword(): ForgotPassword {
  const [outcome, setOutcome] = useState<ForgotPassword['outcome']>();
  const form = useApiForm('askPasswordReset', {
    defaultValues: {email: ''},
    onDone: ({byMail}) => setOutcome(byMail ? 'mailed' : 'noMail'),
  });
  useCarriedEmail(form.field('email'));
  return {...form, outcome};
}
