import {
  type Connectivity,
  type Device,
  type SharedFile,
  systemClock,
} from '../../../services/device';
import { createFakeBilling } from '../fakeBilling';
import { createFakePushService } from '../fakePushService';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserNotifications } from './browserNotifications';
import {
  createBrowserPermission,
  grantPermissions,
} from './browserPermissions';
import { canvasImageProcessor, fileChooserLibrary } from './browserPhotos';
import { createLocalStorageStore, indexedDbFileStore } from './browserStorage';
import { SampleCameraPreview } from './SampleCameraPreview';

const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => subscription.abort();
  },
};

async function downloadFile({ name, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

async function doNothing() {}

export function createBrowserDevice(): Device {
  return {
    apiBaseUrl: '/api',
    clock: systemClock,
    secureStore: createLocalStorageStore('secure'),
    keyValueStore: createLocalStorageStore('app'),
    fileStore: indexedDbFileStore,
    camera: {
      ...createBrowserPermission('camera'),
      Preview: SampleCameraPreview,
    },
    photoLibrary: fileChooserLibrary,
    imageProcessor: canvasImageProcessor,
    connectivity,
    notifications: createBrowserNotifications(),
    DatePicker: BrowserDatePicker,
    haptics: { play: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    sharing: {
      shareText: content =>
        downloadFile({ name: 'shared.txt', mimeType: 'text/plain', content }),
      shareFile: downloadFile,
    },
    systemSettings: {
      open: () => grantPermissions(['camera', 'notifications']),
    },
    splashScreen: { hide: doNothing },
    pushService: createFakePushService(),
    billing: createFakeBilling(),
  };
}
