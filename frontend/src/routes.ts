import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { CalendarMonth, Visibility } from '@wlc/domain';

type ById = { id: string };

export type DetailSegment = 'today' | 'progress' | 'leaderboard';

/** Every tab's stack can show these, so that following a link never leaves the tab. */
export type InnerRoutes = {
  ChallengeDetail: ById & { segment?: DetailSegment };
  Participants: ById;
  GroupFeed: ById;
  Post: ById;
  Member: ById;
  Hydration: undefined;
  Unsent: undefined;
  Notifications: undefined;
  Moderator: undefined;
  Reports: undefined;
  Suspensions: undefined;
  Blocked: undefined;
};

export type FirstRoutes = {
  Home: undefined;
  Challenges: { view?: 'monthly' | 'mine'; month?: CalendarMonth; code?: string } | undefined;
  Groups: undefined;
  Profile: undefined;
};

export type StackRoutes = FirstRoutes & InnerRoutes;

export type TabRoutes = {
  [First in keyof FirstRoutes as `${First}Tab`]: NavigatorScreenParams<StackRoutes> | undefined;
};

/** These cover the tab bar. */
export type OverRoutes = {
  ChallengeEditor:
    | { visibility?: Visibility; month?: CalendarMonth; editId?: string; copyId?: string }
    | undefined;
  LogActivity: { challengeId: string; activityId?: string; resubmitOf?: string; day?: 'yesterday' };
  ValidationQueue: { challengeId?: string } | undefined;
  MemberMonth: { challengeId: string; userId: string };
  Chat: ById;
  /** A profile opened from a chat, and its posts, lead back to that chat. */
  Member: ById;
  Post: ById;
  PostEditor: { groupId: string; postId?: string };
  GroupEditor: Partial<ById> | undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type RootRoutes = OverRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

type Routes = RootRoutes & StackRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** The parameters of `Tabs` that show the Challenges tab's first screen. */
export function challengesTab(params: FirstRoutes['Challenges']): NavigatorScreenParams<TabRoutes> {
  return { screen: 'ChallengesTab', params: { screen: 'Challenges', params, pop: true } };
}

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- How React Navigation is told our routes. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
