import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {takeEarlySignUp} from 'services/earlyTap';
import type {StackParams} from './routes';

export const root = createNavigationContainerRef<StackParams>();

const signInRoutes = ['Welcome', 'SignIn', 'SignUp', 'ForgotPassword'];
let resume:
  | {routeKey: string | undefined; action?: () => void; cityId?: string}
  | undefined;
let newcomer = false;

/** Whether whoever holds the device is likely to have no account, as on the app's first run. */
export function expectNewcomer(likely: boolean): void {
  newcomer = likely;
}

/** Opens sign-in over the present scene; `then` runs once the player is back on it, signed in. */
export function openSignIn(
  then?: () => void,
  route: 'SignIn' | 'SignUp' = 'SignIn',
  cityId?: string,
): void {
  if (root.isReady()) {
    resume = {
      routeKey: root.getRootState()?.routes.at(-1)?.key,
      action: then,
      cityId,
    };
    root.navigate(route);
  }
}

/** For a guest who wants what only a player can do, perhaps in some city. */
export function askForAccount(then: () => void, cityId?: string): void {
  openSignIn(then, newcomer ? 'SignUp' : 'SignIn', cityId);
}

/** The city of the game or hall that led to sign-up. */
export const cityOfVisit = (): string | undefined => resume?.cityId;

export function leaveSignIn(): void {
  newcomer = false;
  // A password typed on a link's page must not wait in sign-up for whoever holds the device next.
  takeEarlySignUp();
  const routes = root.getRootState()?.routes ?? [];
  const beneath = routes.findLastIndex(
    ({name}) => !signInRoutes.includes(name),
  );
  root.dispatch(StackActions.pop(routes.length - 1 - beneath));
  // An action that was given up must not run at a later sign-in from elsewhere.
  if (resume?.routeKey === routes[beneath]?.key) {
    resume?.action?.();
  }
  resume = undefined;
}

/** After sign-out the tabs remain. An expired session keeps its scene, and what was typed there, beneath sign-in. */
export function leaveAccountScenes(expired: boolean): void {
  if (!root.isReady()) {
    return;
  }
  if (expired) {
    resume = undefined;
    root.navigate('SignIn', {after: 'expiry'});
  } else {
    root.reset({routes: [{name: 'Tabs'}]});
  }
}
