import {dataCredits, languageNames, localesGreekFirst} from '@steka/core';
import {ChoiceSection} from 'components/Chip/ChoiceSection';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {openSignIn} from 'navigation/root';
import {AboutLinks} from 'parts/AboutLinks';
import {OsmCredit} from 'parts/OsmCredit';
import type {ReactNode} from 'react';
import {DataDownload} from './DataDownload';
import {MailSwitches} from './MailSwitches';
import {useSettingsScene} from './useSettingsScene';

const themes = ['system', 'dark', 'light'] as const;

const accountForms = [
  ['EditProfile', 'pencil', 'settings.editProfile'],
  ['ChangeEmail', 'mail', 'mail.change.title'],
  ['ChangePassword', 'key-round', 'settings.changePassword'],
] as const;

export function SettingsScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const {me, version, locale, ...settings} = useSettingsScene();
  return (
    <Screen title={t('settings.title')}>
      <ChoiceSection
        label={t('account.language')}
        options={localesGreekFirst}
        labelOf={value => languageNames[value]}
        value={locale}
        onChange={settings.setLocale}
      />
      <ChoiceSection
        label={t('settings.theme')}
        options={themes}
        labelOf={value => t(`settings.themes.${value}`)}
        value={settings.theme}
        onChange={settings.setTheme}
      />
      {me?.canMail && <MailSwitches me={me} />}
      <Section title={t('settings.account')} aside={me?.email}>
        {me ? (
          <>
            {accountForms.map(([route, icon, title]) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(title)}
                onPress={() => navigate(route)}
              />
            ))}
            <DataDownload />
            <ListRow
              icon="log-out"
              title={t('settings.signOut')}
              disabled={settings.signOutDisabled}
              onPress={settings.signOut}
            />
            <ListRow
              danger
              icon="trash-2"
              title={t('settings.delete.title')}
              onPress={() => navigate('DeleteAccount')}
            />
          </>
        ) : (
          <ListRow
            icon="log-in"
            title={t('account.signIn')}
            onPress={() => openSignIn()}
          />
        )}
      </Section>
      <Section title={t('settings.about')}>
        <AboutLinks pages={['rules', 'privacy', 'contact']} />
        <Hint>{t('settings.version', {version})}</Hint>
        <Hint>{dataCredits[locale].geoNames}</Hint>
        <OsmCredit />
      </Section>
    </Screen>
  );
}
