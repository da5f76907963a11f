import {dayAndTime, hours} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useNow} from 'data/clock';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {openAppSettings} from 'services/appSettings';
import {useCheckIn} from './useCheckIn';

/** After this, a check-in belongs to an earlier visit. */
const visitLength = hours(12);

interface Props {
  hallId: string;
  checkedInAt: string | null;
}

export function CheckIn({hallId, checkedInAt}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const {denied, busy, error, checkIn} = useCheckIn(hallId);
  const at = Date.parse(checkedInAt ?? '');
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
            {openAppSettings && (
              <Button
                variant="outline"
                label={t('device.openSettings')}
                online={false}
                onPress={openAppSettings}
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
      {now - at < visitLength && (
        <Banner
          tone="success"
          text={t('venues.hall.checkedIn', {when: dayAndTime(at, now, locale)})}
        />
      )}
    </>
  );
}
