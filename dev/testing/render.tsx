import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';
import { App } from '../../App';
import { UiProviders } from '../../components/UiProviders';
import { SessionProvider } from '../../contexts/SessionContext';
import type { RootStackParamList, TabParamList } from '../../navigation/types';
import { DeviceProvider } from '../../services/device';
import { MemoryServer } from '../memoryServer';
import type { MemoryDevice } from '../standIns/memory/createMemoryDevice';
import { createSignedInDevice } from './environment';

/** Long enough for storage reads, the first requests and FlashList's layout. */
const SETTLE_TIME_MS = 100;
const SETTLE_ROUND_COUNT = 3;

export interface RenderOptions {
  /** By default a new server, with an empty household. */
  server?: MemoryServer;
  /** By default the owner's, signed in. Pass an earlier render's device to restart the app. */
  device?: MemoryDevice;
}

/** Advances the fake timers and lets the app finish the work that follows. */
export async function advanceTime(durationMs = SETTLE_TIME_MS): Promise<void> {
  // React runs effects when act ends, and they start further requests.
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() =>
      jest.advanceTimersByTimeAsync(durationMs / SETTLE_ROUND_COUNT),
    );
  }
}

async function renderOnDevice(
  buildElement: (device: MemoryDevice) => ReactElement,
  { server = new MemoryServer(), device }: RenderOptions,
) {
  const usedDevice = device ?? (await createSignedInDevice(server));
  render(buildElement(usedDevice));
  await advanceTime();
  return { server, device: usedDevice };
}

/** Renders the real app, on fake timers, and waits for its first requests. */
export function renderApp(options: RenderOptions = {}) {
  return renderOnDevice(device => <App device={device} />, options);
}

type ParamList = RootStackParamList & TabParamList;

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders one screen as renderApp would, above a screen that reads "Previous screen".
 * `onNavigate` receives each action that leads to any other screen.
 */
export async function renderScreen<Name extends keyof ParamList, Props>(
  name: Name,
  component: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: ParamList[Name] } = {},
) {
  const onNavigate = jest.fn();
  const routes = [{ name: 'Previous' }, { name, params }];
  const environment = await renderOnDevice(
    device => (
      <DeviceProvider device={device}>
        <UiProviders>
          <SessionProvider>
            <NavigationContainer
              initialState={{ routes }}
              onUnhandledAction={action => onNavigate(action.payload)}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen
                  name={name}
                  component={component as ComponentType}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </SessionProvider>
        </UiProviders>
      </DeviceProvider>
    ),
    options,
  );
  return { ...environment, onNavigate };
}
