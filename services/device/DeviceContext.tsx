import type { AxiosAdapter } from 'axios';
import { createContext, type ReactNode, useContext } from 'react';
import type { Notifications, PushService } from './notifications';
import type { Camera, ImageProcessor, PhotoLibrary } from './photos';
import type { FileStore, KeyValueStore, SecureStore } from './storage';
import type {
  Billing,
  Clock,
  Connectivity,
  DatePicker,
  Haptics,
  KeepAwake,
  Sharing,
  SplashScreen,
  SystemSettings,
} from './system';

/** Everything that differs between a phone, the preview and a test. An entry point passes it to App. */
export interface Device {
  /** Address of the API, with no trailing slash. */
  apiBaseUrl: string;
  /** Replaces the network in tests. */
  httpAdapter?: AxiosAdapter;
  clock: Clock;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageProcessor: ImageProcessor;
  connectivity: Connectivity;
  notifications: Notifications;
  DatePicker: DatePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  sharing: Sharing;
  systemSettings: SystemSettings;
  splashScreen: SplashScreen;
  pushService?: PushService;
  billing?: Billing;
}

const DeviceContext = createContext<Device | null>(null);

interface DeviceProviderProps {
  device: Device;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice was called outside DeviceProvider');
  }
  return device;
}
