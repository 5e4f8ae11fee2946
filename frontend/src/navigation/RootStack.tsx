import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { forModerators } from '../components/common/NotForYou.tsx';
import { useRefreshOnNewDay } from '../hooks/useToday.ts';
import { ChallengeEditorScreen } from '../screens/ChallengeEditor/ChallengeEditorScreen.tsx';
import { ChangeEmailScreen } from '../screens/ChangeEmail/ChangeEmailScreen.tsx';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen.tsx';
import { ChatScreen } from '../screens/Chat/ChatScreen.tsx';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen.tsx';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen.tsx';
import { GroupEditorScreen } from '../screens/GroupEditor/GroupEditorScreen.tsx';
import { LogActivityScreen } from '../screens/LogActivity/LogActivityScreen.tsx';
import { MemberScreen } from '../screens/Member/MemberScreen.tsx';
import { MemberMonthScreen } from '../screens/MemberMonth/MemberMonthScreen.tsx';
import { PostScreen } from '../screens/Post/PostScreen.tsx';
import { PostEditorScreen } from '../screens/PostEditor/PostEditorScreen.tsx';
import { ValidationQueueScreen } from '../screens/ValidationQueue/ValidationQueueScreen.tsx';
import { navigationTheme } from '../theme/libraryThemes.ts';
import { useTheme } from '../theme/theme.ts';
import { LINKING } from './links.ts';
import type { RootRoutes } from '../routes.ts';
import { useStackOptions } from './stackOptions.ts';
import { Tabs } from './Tabs.tsx';
import { waitingLink } from './waitingLink';

const Stack = createStackNavigator<RootRoutes>();

const GroupEditor = forModerators('Group editor', GroupEditorScreen);

const linking = { ...LINKING, getInitialURL: waitingLink };

export function RootStack(): ReactElement {
  useRefreshOnNewDay();
  return (
    <NavigationContainer
      theme={navigationTheme(useTheme())}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ChallengeEditor" component={ChallengeEditorScreen} />
        <Stack.Screen name="LogActivity" component={LogActivityScreen} />
        <Stack.Screen name="ValidationQueue" component={ValidationQueueScreen} />
        <Stack.Screen name="MemberMonth" component={MemberMonthScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="PostEditor" component={PostEditorScreen} />
        <Stack.Screen name="GroupEditor" component={GroupEditor} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
