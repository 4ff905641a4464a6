import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { MainTabBar } from '../components/MainTabBar';
import { PendingScreen } from './PendingScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={PendingScreen} />
      <Tab.Screen name="Pantry" component={PendingScreen} />
      <Tab.Screen name="Scan" component={PendingScreen} />
      <Tab.Screen name="Assistant" component={PendingScreen} />
      <Tab.Screen name="Lists" component={PendingScreen} />
    </Tab.Navigator>
  );
}
