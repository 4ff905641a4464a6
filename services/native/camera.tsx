import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps, PermissionStatus } from '../device';

const PERMISSION_STATUSES: Record<
  typeof VisionCamera.cameraPermissionStatus,
  PermissionStatus
> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function CameraPreview({
  ref,
  isActive,
  isTorchOn,
  onError,
}: CameraPreviewProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The default follows gravity, which is ambiguous for a phone held flat above a receipt.
      orientationSource="interface"
      // Setting any torch mode fails with no torch or no running session.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const visionCamera: Camera = {
  Preview: CameraPreview,
  getPermission: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
};
