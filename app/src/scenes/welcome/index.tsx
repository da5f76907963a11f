import {languageNames, localesGreekFirst} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Button, ButtonRow} from 'components/Button';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';
import {useWelcome} from './useWelcome';

const promises = [
  ['post', 'compass'],
  ['trust', 'badge-check'],
  ['record', 'trophy'],
] as const;

export function WelcomeScene(): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {locale, setLocale, lookAround, enter} = useWelcome();
  return (
    <Screen
      first
      title={t('account.appName')}
      footer={
        <>
          <Button
            variant="hero"
            label={t('account.createAccount')}
            onPress={() => enter('SignUp')}
          />
          <ButtonRow>
            <Button
              label={t('account.signIn')}
              onPress={() => enter('SignIn')}
            />
            <Button
              online={false}
              label={t('account.lookAround')}
              onPress={lookAround}
            />
          </ButtonRow>
        </>
      }>
      <Segmented
        label={t('account.language')}
        options={localesGreekFirst}
        labelOf={value => languageNames[value]}
        value={locale}
        onChange={setLocale}
      />
      <View style={styles.hero}>
        <Row gap="md" style={styles.balls}>
          <BallMark game="8ball" size={56} />
          <BallMark game="3cushion" size={96} />
          <BallMark game="9ball" size={56} />
        </Row>
        <Text variant="score" center maxScale={1}>
          {t('account.tagline')}
        </Text>
        <Stack>
          {promises.map(([promise, icon]) => (
            <Row key={promise} gap="md">
              <Icon name={icon} tone="gold" />
              <Text tone="muted">{t(`account.promise.${promise}`)}</Text>
            </Row>
          ))}
        </Stack>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
  balls: {justifyContent: 'center'},
}));
