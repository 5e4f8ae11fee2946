import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon.tsx';
import { TYPE } from '../theme/scales.ts';
import { useTheme } from '../theme/theme.ts';
import type { TabRoutes } from '../routes.ts';
import { TabStack } from './TabStack.tsx';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { first: 'Home', icon: 'home' },
  { first: 'Challenges', icon: 'trophy' },
  { first: 'Groups', icon: 'account-group' },
  { first: 'Profile', icon: 'account' },
] as const;

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.restingTab,
        tabBarLabelStyle: TYPE.chip,
        tabBarStyle: { height: 60 + bottom, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ first, icon }) => (
        <Tab.Screen
          key={first}
          name={`${first}Tab`}
          options={{
            title: first,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size="tab"
                color={focused ? 'accent' : 'restingTab'}
              />
            ),
          }}
        >
          {() => <TabStack first={first} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
