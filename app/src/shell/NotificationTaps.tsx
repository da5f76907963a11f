import {useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';
import {pushGateway} from 'services/pushGateway';

/** Opens what a tapped notification is about. It needs a navigator that is ready. */
export function NotificationTaps(): null {
  const linkTo = useLinkTo();
  useEffect(() => pushGateway.onOpenTarget(({path}) => linkTo(path)), [linkTo]);
  return null;
}
