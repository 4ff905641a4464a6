import { createCanvas, loadImage } from '@napi-rs/canvas';
import sharp from 'sharp';
import { IMAGE_HEIGHT, IMAGE_WIDTH, composeDish } from './composeDish';
import type { Dish } from './dishes';
import { paintDrawing } from './graphics/drawing';
import { getImagePath } from './manifest';

const JPEG_QUALITY = 74;
const SHEET_COLUMN_COUNT = 5;
const [THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT] = [400, 300];
const CAPTION_HEIGHT = 26;

export function renderJpeg(dish: Dish): Promise<Buffer> {
  const context = createCanvas(IMAGE_WIDTH, IMAGE_HEIGHT).getContext('2d');
  context.translate(IMAGE_WIDTH / 2, IMAGE_HEIGHT / 2);
  paintDrawing(context, composeDish(dish));
  const { data } = context.getImageData(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT);
  return sharp(data, {
    raw: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 4 },
  })
    .linear(1.03, -2)
    .sharpen({ sigma: 0.6, m1: 0.6, m2: 1 })
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toBuffer();
}

/** Returns a JPEG with the rendered images of `dishes` in a captioned grid. */
export async function renderContactSheet(dishes: Dish[]): Promise<Buffer> {
  const cellHeight = THUMBNAIL_HEIGHT + CAPTION_HEIGHT;
  const canvas = createCanvas(
    SHEET_COLUMN_COUNT * THUMBNAIL_WIDTH,
    Math.ceil(dishes.length / SHEET_COLUMN_COUNT) * cellHeight,
  );
  const context = canvas.getContext('2d');
  context.fillStyle = '#ffffff';
  context.font = '19px sans-serif';
  context.imageSmoothingQuality = 'high';
  for (const [index, { recipeId }] of dishes.entries()) {
    const x = (index % SHEET_COLUMN_COUNT) * THUMBNAIL_WIDTH;
    const y = Math.floor(index / SHEET_COLUMN_COUNT) * cellHeight;
    context.drawImage(
      await loadImage(getImagePath(recipeId)),
      x,
      y,
      THUMBNAIL_WIDTH - 4,
      THUMBNAIL_HEIGHT,
    );
    context.fillText(recipeId, x + 4, y + cellHeight - 7);
  }
  return canvas.encode('jpeg', 88);
}
