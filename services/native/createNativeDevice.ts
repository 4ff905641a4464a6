import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Image, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import bundledImage from '../../assets/dishes/ramen.jpg';
import { type Device, systemClock } from '../device';
import { resolveApiBaseUrl } from './apiBaseUrl';
import { visionCamera } from './camera';
import { createNetInfoConnectivity } from './connectivity';
import { NativeDatePicker } from './NativeDatePicker';
import { createNotifeeNotifications } from './notifications';
import { nativeImageProcessor, systemPhotoLibrary } from './photos';
import { shareSheet } from './sharing';
import { documentFileStore, keychainStore } from './storage';

// Babel replaces these two variables with their values when it builds the bundle.
declare const process: { env: { LARDERLY_API_URL?: string; PORT?: string } };

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createNativeDevice(): Device {
  const keyValueStore = createAsyncStorage('larderly');
  return {
    apiBaseUrl: resolveApiBaseUrl({
      isDevelopment: __DEV__,
      configuredUrl: process.env.LARDERLY_API_URL,
      devServerPort: process.env.PORT,
      assetUri: Image.resolveAssetSource(bundledImage).uri,
    }),
    clock: systemClock,
    secureStore: keychainStore,
    keyValueStore,
    fileStore: documentFileStore,
    camera: visionCamera,
    photoLibrary: systemPhotoLibrary,
    imageProcessor: nativeImageProcessor,
    connectivity: createNetInfoConnectivity(),
    notifications: createNotifeeNotifications(keyValueStore),
    DatePicker: NativeDatePicker,
    haptics: { play: feedback => trigger(HAPTIC_TYPES[feedback]) },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    sharing: shareSheet,
    systemSettings: { open: () => Linking.openSettings() },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
