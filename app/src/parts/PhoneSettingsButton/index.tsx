import {Button} from 'components/Button';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {openAppSettings as open} from 'services/appSettings';

/** Where a denied permission is given. A browser has no such place. */
export function PhoneSettingsButton(): ReactNode {
  const label = useT()('device.openSettings');
  return open && <Button label={label} online={false} onPress={open} />;
}
