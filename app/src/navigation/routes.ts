import type {NavigatorScreenParams} from '@react-navigation/native';

// `scenes/screens.ts` declares `ListedParams` from its list.
export type TabParams = ListedParams['tabs'];
export type StackRoute = keyof ListedParams['screens'];
export type StackParams = ListedParams['screens'] & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};
export type RouteParams = StackParams & TabParams;

export type MatchesSection = NonNullable<
  NonNullable<TabParams['Matches']>['section']
>;
