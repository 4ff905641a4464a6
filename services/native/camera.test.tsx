import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraViewProps } from 'react-native-vision-camera';
import type { CameraHandle } from '../device';
import { visionCamera } from './camera';

const mockCameraView = jest.fn((_props: CameraViewProps) => null);

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraViewProps) => mockCameraView(props),
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  }),
  VisionCamera: { cameraPermissionStatus: 'restricted' },
}));

function renderPreview() {
  const ref = createRef<CameraHandle>();
  render(
    <visionCamera.Preview ref={ref} isActive isTorchOn onError={jest.fn()} />,
  );
  return ref;
}

function getViewProps() {
  return mockCameraView.mock.lastCall?.[0];
}

it('returns a file URI for a captured photo', async () => {
  expect(await renderPreview().current?.capturePhoto()).toBe(
    'file:///tmp/photo.jpg',
  );
});

it('sets the torch only while the session runs', () => {
  renderPreview();
  expect(getViewProps()?.torchMode).toBeUndefined();

  act(() => getViewProps()?.onStarted?.());

  expect(getViewProps()?.torchMode).toBe('on');
});

it('reports a restricted camera as denied', async () => {
  expect(await visionCamera.getPermission()).toBe('denied');
});
