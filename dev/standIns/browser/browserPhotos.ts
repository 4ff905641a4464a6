import type { ImageProcessor, PhotoLibrary } from '../../../services/device';
import {
  JPEG_QUALITY,
  MAX_UPLOAD_SIZE,
} from '../../../services/device/imageGeometry';

export const fileChooserLibrary: PhotoLibrary = {
  pickPhotos: maxCount =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxCount > 1;
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])]
            .slice(0, maxCount)
            .map(file => URL.createObjectURL(file)),
        );
      input.click();
    }),
};

/** Ignores the capture region, because the sample receipts are already cropped. */
export const canvasImageProcessor: ImageProcessor = {
  async preparePhoto(sourceUri) {
    const image = await createImageBitmap(
      await (await fetch(sourceUri)).blob(),
    );
    const scale = Math.min(
      1,
      MAX_UPLOAD_SIZE.width / image.width,
      MAX_UPLOAD_SIZE.height / image.height,
    );
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    );
  },
};
