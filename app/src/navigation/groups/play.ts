import type {SceneGroup} from 'navigation/routes';
import {DiscoverScene} from 'scenes/discover';
import {InboxScene} from 'scenes/inbox';
import {MatchScene} from 'scenes/match';
import {MatchesScene} from 'scenes/matches';
import {PlayerSearchScene} from 'scenes/playerSearch';
import {PostGameScene} from 'scenes/postGame';
import {SignInScene} from 'scenes/signIn';
import {SignUpScene} from 'scenes/signUp';
import {WelcomeScene} from 'scenes/welcome';

export const playScenes = {
  Discover: DiscoverScene,
  Matches: MatchesScene,
  Welcome: WelcomeScene,
  SignIn: SignInScene,
  SignUp: SignUpScene,
  Match: MatchScene,
  PostGame: PostGameScene,
  Inbox: InboxScene,
  PlayerSearch: PlayerSearchScene,
} satisfies SceneGroup;
