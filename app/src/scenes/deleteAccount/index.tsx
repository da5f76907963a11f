import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useDeleteAccount} from './useDeleteAccount';

export function DeleteAccountScene(): ReactNode {
  const t = useT();
  const {password, setPassword, error, busy, submit} = useDeleteAccount();
  return (
    <Screen title={t('settings.delete.title')}>
      <Banner
        tone="warning"
        title={t('settings.delete.warning')}
        text={t('settings.delete.text')}
      />
      <PasswordField
        label={t('account.password')}
        value={password}
        onChangeText={setPassword}
        error={error}
      />
      <Button
        variant="danger"
        label={t('settings.delete.confirm')}
        busy={busy}
        onPress={submit}
      />
    </Screen>
  );
}
