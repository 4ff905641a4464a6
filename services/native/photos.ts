import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type {
  CaptureRegion,
  ImageProcessor,
  PhotoLibrary,
  Size,
} from '../device';
import {
  computeCropRect,
  JPEG_QUALITY,
  MAX_UPLOAD_SIZE,
} from '../device/imageGeometry';

// Both image libraries take a quality from 0 to 100.
const UPLOAD_QUALITY = Math.round(JPEG_QUALITY * 100);
const INTERMEDIATE_QUALITY = 95;
const MAX_INTERMEDIATE_SIZE = { width: 4096, height: 4096 };

export const systemPhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode) {
      throw new Error(`the photo picker failed: ${errorCode} ${errorMessage}`);
    }
    // Older Android pickers ignore selectionLimit.
    return assets.flatMap(({ uri }) => uri ?? []).slice(0, maxCount);
  },
};

/** Applies the EXIF orientation and drops the metadata, location included. */
function resizeToFit(uri: string, { width, height }: Size, quality: number) {
  const rotation = 0;
  const outputPath = null;
  const keepsMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    width,
    height,
    'JPEG',
    quality,
    rotation,
    outputPath,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
}

async function cropToRegion(uri: string, region: CaptureRegion) {
  // The resizer cannot crop, and nitro-image ignores the EXIF orientation.
  const upright = await resizeToFit(
    uri,
    MAX_INTERMEDIATE_SIZE,
    INTERMEDIATE_QUALITY,
  );
  const image = await Images.loadFromFileAsync(upright.path);
  const { x, y, width, height } = computeCropRect(image, region);
  const cropped = await image.cropAsync(x, y, x + width, y + height);
  return `file://${await cropped.saveToTemporaryFileAsync('jpg', INTERMEDIATE_QUALITY)}`;
}

export const nativeImageProcessor: ImageProcessor = {
  async preparePhoto(sourceUri, region) {
    const uri = region ? await cropToRegion(sourceUri, region) : sourceUri;
    return (await resizeToFit(uri, MAX_UPLOAD_SIZE, UPLOAD_QUALITY)).uri;
  },
};
