import type {SceneGroup} from 'navigation/routes';
import {SignInScene} from 'scenes/signIn';
import {SignUpScene} from 'scenes/signUp';
import {WelcomeScene} from 'scenes/welcome';

export const playScenes = {
  Welcome: WelcomeScene,
  SignIn: SignInScene,
  SignUp: SignUpScene,
} satisfies SceneGroup;
