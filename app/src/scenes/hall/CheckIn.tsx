import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {PhoneSettingsButton} from 'parts/PhoneSettingsButton';
import type {ReactNode} from 'react';
import {useCheckIn} from './useCheckIn';

interface Props {
  hallId: string;
  checkedInAt: string | null;
}

export function CheckIn({hallId, checkedInAt}: Props): ReactNode {
  const t = useT();
  const {denied, busy, error, when, checkIn, undo} = useCheckIn(
    hallId,
    checkedInAt,
  );
  return (
    <>
      {when ? (
        <Banner tone="success" text={t('venues.hall.checkedIn', {when})}>
          <Button
            icon="undo-2"
            label={t('venues.hall.undoCheckIn')}
            busy={busy}
            onPress={undo}
          />
        </Banner>
      ) : (
        <Button
          icon="locate-fixed"
          label={t('venues.hall.checkIn')}
          busy={busy}
          disabled={denied}
          onPress={checkIn}
        />
      )}
      {denied && (
        <Banner tone="warning" text={t('venues.hall.locationDenied')}>
          <ButtonRow>
            <PhoneSettingsButton />
            <Button label={t('common.retry')} onPress={checkIn} />
          </ButtonRow>
        </Banner>
      )}
      <Banner tone="error" text={error} />
      <Text variant="caption" tone="muted">
        {t('venues.hall.checkInHint')}
      </Text>
    </>
  );
}
