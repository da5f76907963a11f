import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {Newcomer} from 'parts/Newcomer';
import {PlayerLink} from 'parts/PlayerLink';
import {PlayerMenu} from 'parts/PlayerMenu';
import type {ReactNode} from 'react';
import {useInvite} from './useInvite';

export function InviteScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {invite, obstacle, form} = useInvite();
  const inviter = invite.data?.inviter;
  return (
    <Screen
      title={t('community.invite.title')}
      footer={
        inviter &&
        !obstacle && (
          <SubmitBar {...form} label={t('community.invite.accept')} />
        )
      }>
      {inviter ? (
        <>
          <Newcomer onStep={form.submit} />
          <Card accent>
            <Text variant="heading">
              {t('community.invite.from', {name: inviter.displayName})}
            </Text>
            <PlayerLink
              player={inviter}
              trailing={
                <PlayerMenu
                  player={inviter}
                  context="invite"
                  onBlocked={goBack}
                />
              }
            />
          </Card>
          <Banner
            tone={obstacle ? 'warning' : 'info'}
            text={obstacle ?? t('community.invite.text')}
          />
        </>
      ) : (
        <StateView {...invite} />
      )}
    </Screen>
  );
}
