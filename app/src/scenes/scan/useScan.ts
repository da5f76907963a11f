import {useIsFocused} from '@react-navigation/native';
import {readLink} from '@steka/core';
import {useAppNavigation} from 'navigation/hooks';
import {useState} from 'react';
import {buildInfo} from 'services/buildInfo';
import {haptic} from 'services/haptics';

interface Scan {
  active: boolean;
  /** The last code was not one of this app's links. */
  foreign: boolean;
  follow: (text: string) => void;
}

export function useScan(): Scan {
  const navigation = useAppNavigation();
  const [foreign, setForeign] = useState(false);

  function follow(text: string): void {
    const link = readLink(buildInfo.serverUrl, text);
    haptic(link ? 'success' : 'error');
    setForeign(!link);
    if (link?.subject === 'invite') {
      navigation.replace('Invite', {code: link.key});
    } else if (link) {
      navigation.replace(link.subject === 'hall' ? 'Hall' : 'Match', {
        id: link.key,
      });
    }
  }

  return {active: useIsFocused(), foreign, follow};
}
