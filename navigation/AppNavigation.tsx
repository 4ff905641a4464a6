import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useDevice } from '../services/device';
import { useTheme } from '../theme/ThemeScope';
import { HouseholdNotices } from './HouseholdNotices';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { splashScreen } = useDevice();
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      onReady={splashScreen.hide}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootNavigator />
      <HouseholdNotices />
    </NavigationContainer>
  );
}
