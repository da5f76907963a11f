import {Button, ButtonRow} from 'components/Button';
import {QrCode} from 'components/QrCode';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {useMyInvite} from './useMyInvite';

export function MyInviteScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const {link, error, load, copy, share} = useMyInvite();
  return (
    <Screen title={t('players.links.MyInvite')}>
      {link ? (
        <>
          <Text center tone="muted">
            {t('community.invite.intro')}
          </Text>
          <QrCode value={link} label={t('community.invite.qr')} />
          <Text selectable center variant="small">
            {link}
          </Text>
          <ButtonRow>
            <Button
              icon="copy"
              online={false}
              label={t('community.invite.copy')}
              onPress={() => copy(link)}
            />
            <Button
              variant="primary"
              icon="share-2"
              online={false}
              label={t('play.match.share')}
              onPress={() => share(link)}
            />
          </ButtonRow>
        </>
      ) : (
        <StateView loading={!error} error={error} onRetry={load} />
      )}
      <Button
        variant="text"
        icon="scan-line"
        label={t('community.invite.scan')}
        onPress={() => navigate('Scan')}
      />
    </Screen>
  );
}
