import {useRead, useWrite} from '@steka/client';
import {languageNames, locales, minutes, type Me} from '@steka/core';
import {
  Flag,
  MapPin,
  Menu,
  PencilLine,
  Scale,
  ScrollText,
  Users,
} from 'lucide-react';
import {useState, type ReactElement} from 'react';
import {NavLink} from 'react-router';
import {Button} from '../components/Button.tsx';
import {ErrorText} from '../components/fields.tsx';
import {themes} from '../data/preferences.ts';
import {usePreferences} from '../data/store.ts';
import {useWords} from '../i18n/index.ts';

const sections = [
  ['cases', Scale],
  ['reports', Flag],
  ['players', Users],
  ['halls', MapPin],
  ['corrections', PencilLine],
  ['log', ScrollText],
] as const;

export function Brand(): ReactElement {
  const {t} = useWords();
  return (
    <p className="brand">
      <strong>Steka</strong>
      <span className="muted small">{t('frame.console')}</span>
    </p>
  );
}

export function LookChoices(): ReactElement {
  const {t} = useWords();
  const {locale, theme, choose} = usePreferences();
  return (
    <div className="look">
      <div className="switch" role="group" aria-label={t('frame.language')}>
        {locales.map(option => (
          <button
            key={option}
            lang={option}
            aria-pressed={option === locale}
            onClick={() => choose({locale: option})}>
            {languageNames[option]}
          </button>
        ))}
      </div>
      <div className="switch" role="group" aria-label={t('frame.theme')}>
        {themes.map(option => (
          <button
            key={option}
            aria-pressed={option === theme}
            onClick={() => choose({theme: option})}>
            {t(`frame.${option}`)}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SignOutButton(): ReactElement {
  const {t} = useWords();
  const signOut = useWrite('signOut');
  return (
    <>
      <Button busy={signOut.busy} onClick={() => signOut.run({})}>
        {t('frame.signOut')}
      </Button>
      <ErrorText>
        {signOut.error && `${t('frame.notSignedOut')} ${signOut.error}`}
      </ErrorText>
    </>
  );
}

function Waiting({count}: {count: number}): ReactElement | false {
  const {t} = useWords();
  return (
    count > 0 && (
      <span
        className="count"
        role="img"
        aria-label={t('frame.waiting', {count})}>
        {count}
      </span>
    )
  );
}

/** In a narrow window it folds into a bar with a Menu button. */
export function Sidebar({me}: {me: Me}): ReactElement {
  const {t} = useWords();
  const waiting: Record<string, number> =
    useRead('staffQueues', {}, {pollingInterval: minutes(1)}).data ?? {};
  const [open, setOpen] = useState(false);
  return (
    <header className={open ? 'sidebar' : 'sidebar folded'}>
      <div className="row spread">
        <Brand />
        <Button
          className="button plain menu"
          aria-expanded={open}
          onClick={() => setOpen(!open)}>
          <Menu size={18} aria-hidden />
          {t('frame.menu')}
          <Waiting
            count={sections.reduce(
              (sum, [name]) => sum + (waiting[name] ?? 0),
              0,
            )}
          />
        </Button>
      </div>
      <nav aria-label={t('frame.sections')}>
        {sections.map(([name, Icon]) => (
          <NavLink key={name} to={`/${name}`} onClick={() => setOpen(false)}>
            <Icon className="icon" aria-hidden />
            <span className="grow">
              <strong>{t(`nav.${name}.label`)}</strong>
              <span className="hint">{t(`nav.${name}.hint`)}</span>
            </span>
            <Waiting count={waiting[name] ?? 0} />
          </NavLink>
        ))}
      </nav>
      <div className="account">
        <LookChoices />
        <div className="row spread">
          <strong className="small">{me.displayName}</strong>
          <SignOutButton />
        </div>
      </div>
    </header>
  );
}
