import {Banner} from 'components/Banner';
import {Button, type ButtonProps} from 'components/Button';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useMe} from 'data/account';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {askForPushes} from 'data/pushPermission';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {openAppSettings} from 'services/appSettings';
import {useTightSpace} from 'theme';
import {waysToHear, type Ways} from './ways';

interface WayProps {
  icon: IconName;
  works: boolean;
  text: string;
  missingStep?: ButtonProps | null;
}

function Way({icon, works, text, missingStep}: WayProps): ReactNode {
  const tight = useTightSpace();
  return (
    <Stack gap="sm">
      <Row gap="md">
        {!tight && <Icon name={icon} tone={works ? 'win' : 'gold'} />}
        <Stack grow>
          <Text variant="small">{text}</Text>
        </Stack>
      </Row>
      {missingStep && <Button {...missingStep} />}
    </Stack>
  );
}

function ByNotification({way}: {way: Ways['notification']}): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const inSettings = openAppSettings && {
    label: t('device.openSettings'),
    onPress: openAppSettings,
    online: false,
  };
  const steps: Partial<Record<typeof way, ButtonProps | null>> = {
    undecided: {
      label: t('play.pushes.turnOn'),
      onPress: () => dispatch(askForPushes),
      online: false,
    },
    denied: inSettings,
    whileAppIsOpen: inSettings,
  };
  const works = way !== 'undecided' && way !== 'denied';
  return (
    <Way
      icon={works ? 'bell' : 'bell-off'}
      works={works}
      text={t(`hearing.notification.${way}`)}
      missingStep={steps[way]}
    />
  );
}

function ByMail({
  way,
  email,
}: {
  way: NonNullable<Ways['mail']>;
  email: string;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const resend = useWriteWithToast('sendVerification', t('mail.ask.sent'));
  const steps: Partial<Record<typeof way, ButtonProps>> = {
    unverified: {
      label: t('hearing.sendLink'),
      onPress: () => resend.run({}),
      busy: resend.busy,
      disabled: resend.disabled,
    },
    muted: {
      label: t('device.openSettings'),
      onPress: () => navigation.navigate('Settings'),
      online: false,
    },
  };
  return (
    <Way
      icon="mail"
      works={way === 'on'}
      text={t(`hearing.mail.${way}`, {email})}
      missingStep={steps[way]}
    />
  );
}

/** For a player who waits for an answer: each way in which it will reach them, or the step that is missing. */
export function HowYouHear(): ReactNode {
  const t = useT();
  const me = useMe();
  const {permission, looksWhenClosed} = useAppSelector(state => state.pushes);
  if (!me || !permission) {
    return null;
  }
  const isPhone = Platform.OS !== 'web';
  const ways = waysToHear(me, {permission, looksWhenClosed, isPhone});
  return (
    <Section title={t('hearing.title')}>
      <Card>
        <Stack gap="md">
          <ByNotification way={ways.notification} />
          {ways.mail && <ByMail way={ways.mail} email={me.email} />}
        </Stack>
      </Card>
      {!ways.reachedWhenClosed && (
        <Banner tone="warning" text={t('hearing.unreachable')} />
      )}
    </Section>
  );
}
