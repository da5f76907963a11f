import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type {StackParams} from './routes';

export const root = createNavigationContainerRef<StackParams>();

const signInRoutes = ['Welcome', 'SignIn', 'SignUp', 'ForgotPassword'];
let afterSignIn: (() => void) | undefined;

/** Opens sign-in over the present scene; `then` runs once the player is back on it, signed in. */
export function openSignIn(
  then?: () => void,
  route: 'SignIn' | 'SignUp' = 'SignIn',
): void {
  afterSignIn = then;
  if (root.isReady()) {
    root.navigate(route);
  }
}

export function leaveSignIn(): void {
  const routes = root.getRootState()?.routes ?? [];
  const beneath = routes.findLastIndex(
    ({name}) => !signInRoutes.includes(name),
  );
  root.dispatch(StackActions.pop(routes.length - 1 - beneath));
  afterSignIn?.();
  afterSignIn = undefined;
}

/** Where a tap on a notice leads. */
export function openNotice(matchId: string | null): void {
  if (matchId) {
    root.navigate('Match', {id: matchId});
  } else {
    root.navigate('Tabs', {screen: 'Profile'}, {pop: true});
  }
}

/** After sign-out the tabs remain. An expired session keeps its scene, and what was typed there, beneath sign-in. */
export function leaveAccountScenes(expired: boolean): void {
  if (expired) {
    openSignIn();
  } else if (root.isReady()) {
    root.reset({routes: [{name: 'Tabs'}]});
  }
}
