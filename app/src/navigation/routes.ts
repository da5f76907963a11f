import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ComponentType} from 'react';
import type {SceneParams, TabParams} from './params';

export type {MatchesSection, TabParams} from './params';

export type StackParams = SceneParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type RouteParams = StackParams & TabParams;
export type StackRoute = keyof SceneParams;

/** Some routes' scenes. A scene takes no props: it reads its route with `useParams`. */
export type SceneGroup = Partial<
  Record<StackRoute | keyof TabParams, ComponentType>
>;
