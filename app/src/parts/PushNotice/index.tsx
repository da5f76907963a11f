import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {askForPushes} from 'data/pushPermission';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {openAppSettings} from 'services/appSettings';
import {pushGateway} from 'services/pushGateway';

/** Says what a player misses without notifications or exact alarms, and how to turn them on. */
export function PushNotice(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const {permission, punctual} = useAppSelector(state => state.pushes);
  if (permission === 'granted' && !punctual) {
    return (
      <Banner
        icon="clock"
        title={t('play.pushes.late')}
        text={t('play.pushes.lateText')}>
        <Button
          online={false}
          label={t('device.openSettings')}
          onPress={pushGateway.askForPunctuality}
        />
      </Banner>
    );
  }
  if (!permission || permission === 'granted') {
    return null;
  }
  const denied = permission === 'denied';
  const turnOn = denied ? openAppSettings : () => dispatch(askForPushes);
  return (
    <Banner
      tone={denied ? 'warning' : 'info'}
      icon="bell-off"
      title={t('play.pushes.title')}
      text={t(`play.pushes.${permission}`)}>
      {turnOn && (
        <Button
          online={false}
          label={t(denied ? 'device.openSettings' : 'play.pushes.turnOn')}
          onPress={turnOn}
        />
      )}
    </Banner>
  );
}
