import {useAppNavigation, useSignedIn} from 'navigation/hooks';

/** Opens "My hall is missing", with what the player searched for as the hall's name. */
export function useSuggestHallLink(): (name?: string) => void {
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  return name =>
    signedIn(() => navigation.navigate('SuggestHall', name ? {name} : {}));
}
