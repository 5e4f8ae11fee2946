import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { forModerators } from '../components/common/NotForYou.tsx';
import { BlockedScreen } from '../screens/Blocked/BlockedScreen.tsx';
import { ChallengeDetailScreen } from '../screens/ChallengeDetail/ChallengeDetailScreen.tsx';
import { ChallengesScreen } from '../screens/Challenges/ChallengesScreen.tsx';
import { GroupFeedScreen } from '../screens/GroupFeed/GroupFeedScreen.tsx';
import { GroupsScreen } from '../screens/Groups/GroupsScreen.tsx';
import { HomeScreen } from '../screens/Home/HomeScreen.tsx';
import { HydrationScreen } from '../screens/Hydration/HydrationScreen.tsx';
import { MemberScreen } from '../screens/Member/MemberScreen.tsx';
import { ModeratorScreen } from '../screens/Moderator/ModeratorScreen.tsx';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen.tsx';
import { ParticipantsScreen } from '../screens/Participants/ParticipantsScreen.tsx';
import { PostScreen } from '../screens/Post/PostScreen.tsx';
import { ProfileScreen } from '../screens/Profile/ProfileScreen.tsx';
import { ReportsScreen } from '../screens/Reports/ReportsScreen.tsx';
import { SuspensionsScreen } from '../screens/Suspensions/SuspensionsScreen.tsx';
import { UnsentScreen } from '../screens/Unsent/UnsentScreen.tsx';
import type { FirstRoutes, StackRoutes } from '../routes.ts';
import { useStackOptions } from './stackOptions.ts';

const Stack = createStackNavigator<StackRoutes>();

const FIRST_SCREENS = {
  Home: HomeScreen,
  Challenges: ChallengesScreen,
  Groups: GroupsScreen,
  Profile: ProfileScreen,
};

const Moderator = forModerators('Moderator mode', ModeratorScreen);
const Reports = forModerators('Reports', ReportsScreen);
const Suspensions = forModerators('Suspended members', SuspensionsScreen);

export function TabStack({ first }: { first: keyof FirstRoutes }): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name={first} component={FIRST_SCREENS[first] as ComponentType} />
      <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />
      <Stack.Screen name="Participants" component={ParticipantsScreen} />
      <Stack.Screen name="GroupFeed" component={GroupFeedScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="Hydration" component={HydrationScreen} />
      <Stack.Screen name="Unsent" component={UnsentScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Moderator" component={Moderator} />
      <Stack.Screen name="Reports" component={Reports} />
      <Stack.Screen name="Suspensions" component={Suspensions} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
    </Stack.Navigator>
  );
}
