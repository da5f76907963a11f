import {dataCredits} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {languages} from 'i18n/languages';
import {useAppNavigation} from 'navigation/hooks';
import {AboutLinks} from 'parts/AboutLinks';
import {OsmCredit} from 'parts/OsmCredit';
import type {ReactNode} from 'react';
import {DataDownload} from './DataDownload';
import {MailSwitches} from './MailSwitches';
import {useSettingsScene} from './useSettingsScene';

const themes = ['system', 'dark', 'light'] as const;

export function SettingsScene(): ReactNode {
  const t = useT();
  const {goBack, navigate} = useAppNavigation();
  const {
    me,
    version,
    locale,
    setLocale,
    theme,
    setTheme,
    signIn,
    signOut,
    signOutDisabled,
  } = useSettingsScene();
  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      <Section title={t('account.language')}>
        <ChipChoice
          label={t('account.language')}
          options={languages}
          value={locale}
          onChange={setLocale}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <ChipChoice
          label={t('settings.theme')}
          options={themes.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      {me?.canMail && <MailSwitches me={me} />}
      <Section title={t('settings.account')} aside={me?.email}>
        {me ? (
          <>
            <ListRow
              icon="pencil"
              title={t('settings.editProfile')}
              onPress={() => navigate('EditProfile')}
            />
            <ListRow
              icon="mail"
              title={t('mail.change.title')}
              onPress={() => navigate('ChangeEmail')}
            />
            <ListRow
              icon="key-round"
              title={t('settings.changePassword')}
              onPress={() => navigate('ChangePassword')}
            />
            <DataDownload />
            <ListRow
              icon="log-out"
              title={t('settings.signOut')}
              disabled={signOutDisabled}
              onPress={signOut}
            />
            <ListRow
              danger
              icon="trash-2"
              title={t('settings.delete.title')}
              onPress={() => navigate('DeleteAccount')}
            />
          </>
        ) : (
          <ListRow icon="log-in" title={t('account.signIn')} onPress={signIn} />
        )}
      </Section>
      <Section title={t('settings.about')}>
        <AboutLinks pages={['rules', 'privacy', 'contact']} />
        {[t('settings.version', {version}), dataCredits[locale].geoNames].map(
          line => (
            <Text key={line} variant="small" tone="muted">
              {line}
            </Text>
          ),
        )}
        <OsmCredit />
      </Section>
    </Screen>
  );
}
