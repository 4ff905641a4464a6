import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { MainTabBar } from '../components/MainTabBar';
import { useFoodConflictPrefetch } from '../hooks/useFoodConflicts';
import { usePlannedMealPrefetch } from '../hooks/useMealPlan';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { PantryScreen } from '../screens/pantry/PantryScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { LocalNotifications } from './LocalNotifications';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  useFoodConflictPrefetch();
  usePlannedMealPrefetch();
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Pantry" component={PantryScreen} />
        <Tab.Screen name="Scan" component={ScanScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
        <Tab.Screen name="Lists" component={ListsScreen} />
      </Tab.Navigator>
      <LocalNotifications />
    </>
  );
}
