import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useCheckIn} from './useCheckIn';

interface Props {
  hallId: string;
  checkedInAt: string | null;
}

export function CheckIn({hallId, checkedInAt}: Props): ReactNode {
  const t = useT();
  const {denied, busy, error, when, checkIn, openSettings} = useCheckIn(
    hallId,
    checkedInAt,
  );
  return (
    <>
      <Button
        variant="outline"
        icon="locate-fixed"
        label={t('venues.hall.checkIn')}
        busy={busy}
        disabled={denied}
        onPress={checkIn}
      />
      {denied && (
        <Banner tone="warning" text={t('venues.hall.locationDenied')}>
          <ButtonRow>
            {openSettings && (
              <Button
                variant="outline"
                label={t('device.openSettings')}
                online={false}
                onPress={openSettings}
              />
            )}
            <Button
              variant="outline"
              label={t('common.retry')}
              onPress={checkIn}
            />
          </ButtonRow>
        </Banner>
      )}
      <Banner tone="error" text={error} />
      <Banner
        tone="success"
        text={when && t('venues.hall.checkedIn', {when})}
      />
    </>
  );
}
