// The two bottom tabs.

import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icon-names';
import { useMenus, usePalette } from '@/context/presentation-context';
import type { TabRoutes } from '@/navigation/routes';

import { later } from './later';
import { ScreenChange } from './ScreenChange';
import { HomeScreen } from './screens/HomeScreen';

const Tab = createBottomTabNavigator<TabRoutes>();
const SettingsScreen = later('SettingsScreen');
const BAR_HEIGHT = 54;

function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    // The default label adds English words on iOS.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'brand' : 'soft'} />,
  };
}

export function Tabs(): ReactElement {
  const menus = useMenus();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: usePalette().soft,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontSize: 12 },
        tabBarAllowFontScaling: false,
      }}
      layout={({ state, children }) => (
        <ScreenChange routeKey={state.routes[state.index]?.key}>{children}</ScreenChange>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tabOptions(menus.home, 'home')} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(menus.settings.title, 'settings')}
      />
    </Tab.Navigator>
  );
}
