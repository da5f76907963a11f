import {useFocusEffect} from '@react-navigation/native';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {useCallback} from 'react';

/** A mail's link to the player's own match asks them to sign in first: a guest could not answer it, nor see a challenge. */
export function OwnMatchScene(): null {
  const navigation = useAppNavigation();
  const {id} = useParams('OwnMatch');
  useFocusEffect(
    useCallback(() => navigation.replace('Match', {id}), [navigation, id]),
  );
  return null;
}
