import {useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useMe} from 'data/account';
import {askForAccount} from './root';
import type {RouteParams, StackParams} from './routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** The present scene's parameters; the name only chooses their type. */
export function useParams<Name extends keyof RouteParams>(
  _name: Name,
): NonNullable<RouteParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<RouteParams[Name]>;
}

/** Gives a gate that runs an action at once for a player, and after sign-in for a guest. */
export function useSignedIn(cityId?: string): (action: () => void) => void {
  const me = useMe();
  return action => (me ? action() : askForAccount(action, cityId));
}
