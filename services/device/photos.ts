import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './permissions';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface CameraHandle {
  /** Returns the URI of a temporary full-size photo. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** Pass false while the screen is hidden, to release the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  onError(error: Error): void;
}

export interface Camera {
  /** Covers its parent with the back camera's image. Needs the permission. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface PhotoLibrary {
  /** Returns the URIs of up to `maxCount` photos; none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface CaptureRegion {
  /** Layout size of the camera preview. */
  previewSize: Size;
  /** The capture frame, relative to the preview's top-left corner. */
  frame: Rect;
}

export interface ImageProcessor {
  /**
   * Returns the URI of a temporary upright JPEG, cropped to `region` when it is
   * given, at most 1600 px wide, at quality 0.7, and never upscaled.
   */
  preparePhoto(sourceUri: string, region?: CaptureRegion): Promise<string>;
}
