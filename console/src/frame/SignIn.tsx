import type {ReactElement, ReactNode} from 'react';
import {Button} from '../components/Button.tsx';
import {ErrorText, TextField} from '../components/fields.tsx';
import {useApiForm} from '../data/forms.ts';
import {useWords} from '../i18n/index.ts';
import {Brand, LookChoices} from './Sidebar.tsx';

/** What stands in place of the console until a moderator is signed in. */
export function Entrance({children}: {children: ReactNode}): ReactElement {
  const {t} = useWords();
  return (
    <main className="entrance card glow stack wide">
      <Brand />
      <h1>{t('signIn.title')}</h1>
      {children}
      <LookChoices />
    </main>
  );
}

export function SignIn(): ReactElement {
  const {t} = useWords();
  const {submit, busy, error, field} = useApiForm('signIn', {
    defaultValues: {email: '', password: ''},
  });
  return (
    <Entrance>
      <form className="stack" onSubmit={submit} noValidate>
        <p className="muted">{t('signIn.intro')}</p>
        <TextField
          label={t('signIn.email')}
          type="email"
          autoComplete="username"
          {...field('email')}
        />
        <TextField
          label={t('signIn.password')}
          type="password"
          autoComplete="current-password"
          {...field('password')}
        />
        <ErrorText>{error}</ErrorText>
        <Button type="submit" tone="primary" busy={busy}>
          {t('signIn.title')}
        </Button>
      </form>
    </Entrance>
  );
}
