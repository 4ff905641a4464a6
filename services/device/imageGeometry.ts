import type { CaptureRegion, Rect, Size } from './photos';

export const JPEG_QUALITY = 0.7;
/** The width is the real limit, so that a long receipt stays legible; the height keeps a photo within the server's 16 megapixels. */
export const MAX_UPLOAD_SIZE: Size = { width: 1600, height: 10_000 };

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
