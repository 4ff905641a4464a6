import type { CaptureRegion, Rect, Size } from './photos';

export const JPEG_QUALITY = 0.7;
const MAX_WIDTH = 1600;
/** The server refuses a photo with more pixels. */
const MAX_PIXEL_COUNT = 16_000_000;

/** Maps the capture frame to pixels of the upright photo, which the preview shows centred and scaled to cover. */
export function computeCropRect(
  imageSize: Size,
  { previewSize, frame }: CaptureRegion,
): Rect {
  const pixelsPerPoint = Math.min(
    imageSize.width / previewSize.width,
    imageSize.height / previewSize.height,
  );
  const toPixel = (point: number, axis: keyof Size) => {
    const pixel =
      imageSize[axis] / 2 + (point - previewSize[axis] / 2) * pixelsPerPoint;
    return Math.min(Math.max(Math.round(pixel), 0), imageSize[axis]);
  };
  const x = toPixel(frame.x, 'width');
  const y = toPixel(frame.y, 'height');
  return {
    x,
    y,
    width: toPixel(frame.x + frame.width, 'width') - x,
    height: toPixel(frame.y + frame.height, 'height') - y,
  };
}

/** Limits the width rather than the longer side, so that a long receipt stays legible. */
export function computeUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const uploadWidth = Math.min(MAX_WIDTH, Math.floor(width * scale));
  return {
    width: uploadWidth,
    height: Math.floor((height * uploadWidth) / width),
  };
}
