import { useImperativeHandle } from 'react';
import { TextInput } from 'react-native';
import {
  type CameraPreviewProps,
  type DatePickerProps,
  type Device,
  systemClock,
} from '../../../services/device';
import { createMemoryConnectivity } from './memoryConnectivity';
import { createMemoryNotifications } from './memoryNotifications';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from './memoryStorage';

function MemoryCameraPreview({ ref }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => 'memory://camera.jpg',
  }));
  return null;
}

/** A test picks a date with fireEvent.changeText on the "Date picker" field. */
function MemoryDatePicker({ value, onSelect }: DatePickerProps) {
  return (
    <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />
  );
}

async function doNothing() {}

export interface MemoryDevice extends Device {
  fileStore: ReturnType<typeof createMemoryFileStore>;
  connectivity: ReturnType<typeof createMemoryConnectivity>;
  notifications: ReturnType<typeof createMemoryNotifications>;
}

/** A device for Jest, with every permission granted. Use jest.spyOn to observe or change an adapter. */
export function createMemoryDevice(): MemoryDevice {
  return {
    apiBaseUrl: 'memory://api',
    clock: { ...systemClock },
    secureStore: createMemoryKeyValueStore(),
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    camera: {
      Preview: MemoryCameraPreview,
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
    },
    photoLibrary: { pickPhotos: async () => ['memory://library.jpg'] },
    imageProcessor: { preparePhoto: async sourceUri => sourceUri },
    connectivity: createMemoryConnectivity(),
    notifications: createMemoryNotifications(),
    DatePicker: MemoryDatePicker,
    haptics: { play: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    sharing: { shareText: doNothing, shareFile: doNothing },
    systemSettings: { open: doNothing },
    splashScreen: { hide: doNothing },
  };
}
