import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import { invitePath } from '@wlc/domain';
import { APP_PATH, APP_SCHEME } from '../config/links.ts';
import { SERVER_URL } from '../config/server';
import type { FirstRoutes, InnerRoutes, RootRoutes, StackRoutes } from '../routes.ts';

const INNER_PATHS: Record<keyof InnerRoutes, string> = {
  ChallengeDetail: 'challenge/:id',
  Participants: 'challenge/:id/participants',
  GroupFeed: 'group/:id',
  Post: 'post/:id',
  Member: 'member/:id',
  Hydration: 'hydration',
  Unsent: 'unsent',
  Notifications: 'notifications',
  Moderator: 'moderator',
  Reports: 'reports',
  Suspensions: 'suspensions',
  Blocked: 'blocked',
};

function tabAt(
  first: keyof FirstRoutes,
  alias: { path: string; exact: true }[] = [],
): PathConfig<StackRoutes> {
  return {
    path: first.toLowerCase(),
    initialRouteName: first,
    screens: { ...INNER_PATHS, [first]: { path: '', alias } },
  };
}

export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [APP_SCHEME, SERVER_URL],
  config: {
    path: APP_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          HomeTab: tabAt('Home'),
          ChallengesTab: tabAt('Challenges', [{ path: invitePath(':code'), exact: true }]),
          GroupsTab: tabAt('Groups'),
          ProfileTab: tabAt('Profile'),
        },
      },
      ChallengeEditor: 'challenge-editor',
      LogActivity: 'log/:challengeId',
      ValidationQueue: 'review',
      MemberMonth: 'month/:challengeId/:userId',
      Chat: 'chat/:id',
      Member: INNER_PATHS.Member,
      Post: INNER_PATHS.Post,
      PostEditor: 'post-editor/:groupId',
      GroupEditor: 'group-editor',
      EditProfile: 'edit-profile',
      ChangeEmail: 'change-email',
      ChangePassword: 'change-password',
      DeleteAccount: 'delete-account',
    },
  },
};
