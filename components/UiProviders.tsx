import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '../theme/ThemeScope';
import { ToastProvider } from './ToastProvider';

/** What the shared components need above them, apart from the device and the safe-area insets. */
export function UiProviders({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeScope scheme={scheme} className="flex-1 bg-background">
        <ToastProvider>{children}</ToastProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
