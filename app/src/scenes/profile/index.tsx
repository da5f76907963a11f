import type {IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PlayerRecord} from 'parts/PlayerRecord';
import {SignInPrompt} from 'parts/SignInPrompt';
import {SuspendedNotice} from 'parts/SuspendedNotice';
import {VerifyEmail} from 'parts/VerifyEmail';
import type {ReactNode} from 'react';
import {useProfile} from './useProfile';

const links = [
  {route: 'MyRecord', icon: 'shield-check'},
  {route: 'Rivals', icon: 'swords'},
  {route: 'Slots', icon: 'repeat'},
  {route: 'SavedSearches', icon: 'bookmark'},
  {route: 'MyInvite', icon: 'qr-code'},
  {route: 'Blocked', icon: 'ban'},
] as const satisfies {route: string; icon: IconName}[];

export function ProfileScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {signedIn, card} = useProfile();
  return (
    <Screen
      tab
      title={t('account.tabs.Profile')}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      {signedIn ? (
        <>
          <SuspendedNotice />
          <VerifyEmail />
          {card.data ? (
            <PlayerRecord player={card.data} />
          ) : (
            <StateView {...card} />
          )}
          <Section title={t('players.links.title')}>
            <Stack gap="none">
              {links.map(({route, icon}) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`players.links.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Stack>
          </Section>
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
