import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { useCameraPermission } from '../hooks/useCameraPermission';
import type { TabParamList } from '../navigation/types';
import { useDevice } from '../services/device';
import { getTabBarOffset, TAB_BAR_HEIGHT } from '../theme/layout';
import { SPRING } from '../theme/motion';
import { ThemeScope, useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Typography } from './Typography';
import { useKeyboardHeight } from './useKeyboardHeight';
import { VerticalFade } from './VerticalFade';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Pantry: Refrigerator,
  Scan: ScanLine,
  Assistant: ChefHat,
  Lists: ListChecks,
};
const SCAN_BUTTON_TRAVEL = 18;

export function MainTabBar(props: BottomTabBarProps) {
  const { scheme } = useTheme();
  const cameraPermission = useCameraPermission();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (isKeyboardVisible) {
    return null;
  }
  const isOverCamera =
    props.state.routeNames[props.state.index] === 'Scan' &&
    cameraPermission.status !== 'denied';
  return (
    <ThemeScope
      scheme={isOverCamera ? 'dark' : scheme}
      className="absolute bottom-0 left-0 right-0"
    >
      <TabList {...props} />
    </ThemeScope>
  );
}

function TabList({ state, navigation, insets }: BottomTabBarProps) {
  const { shadows } = useTheme();
  const { haptics } = useDevice();

  function selectTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== state.routes[state.index] && !event.defaultPrevented) {
      haptics.play('selection');
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      className="px-4 pt-4"
      style={{ paddingBottom: getTabBarOffset(insets.bottom) }}
    >
      <VerticalFade color="background" topOpacity={0} bottomOpacity={1} />
      <View
        className="rounded-full border border-border bg-surface p-[5px]"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: shadows.high }}
      >
        <View role="tablist" className="flex-1 flex-row">
          <SlidingIndicator index={state.index} count={state.routes.length}>
            <View className="flex-1 rounded-full bg-accent" />
          </SlidingIndicator>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              name={route.name as TabName}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ name, isSelected, onPress }: TabProps) {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
    >
      <LineIcon icon={TAB_ICONS[name]} color={color} />
      {/* Like the system's tab bars, the labels keep their size at every font scale. */}
      <Typography variant="micro" color={color} allowFontScaling={false}>
        {name}
      </Typography>
      {name === 'Scan' && <RaisedScanButton isLowered={isSelected} />}
    </PressableScale>
  );
}

function RaisedScanButton({ isLowered }: { isLowered: boolean }) {
  const progress = useDerivedValue(() => withSpring(isLowered ? 1 : 0, SPRING));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ translateY: progress.value * SCAN_BUTTON_TRAVEL }],
  }));
  return (
    <Animated.View style={[styles.scanButton, animatedStyle]}>
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full border-[3px] border-surface bg-surface-inverse">
        <LineIcon icon={ScanLine} color="textInverse" size={22} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scanButton: { position: 'absolute', top: -22 },
});
