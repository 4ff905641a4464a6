// Writes the launcher and notification icons of both platforms from assets/brand/logo.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../../theme/colors';

const LOGO_PATH = 'assets/brand/logo.svg';
const IOS_ICON_PATH =
  'ios/Larderly/Images.xcassets/AppIcon.appiconset/icon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

interface IconOptions {
  size: number;
  /** The logo's share of `size`. */
  logoRatio: number;
  isOpaque: boolean;
}

async function writeIcon(
  outputPath: string,
  { size, logoRatio, isOpaque }: IconOptions,
) {
  const margin = Math.round((size * (1 - logoRatio)) / 2);
  const logo = await sharp(LOGO_PATH)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: 'transparent',
    })
    .toBuffer();
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(logo)
    .flatten(isOpaque && { background: PALETTES.light.highlight })
    .toFile(outputPath);
}

async function main() {
  await writeIcon(IOS_ICON_PATH, {
    size: 1024,
    logoRatio: 0.74,
    isOpaque: true,
  });
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    await writeIcon(`${mipmapDirectory}/ic_launcher.png`, {
      size: 48 * scale,
      logoRatio: 0.74,
      isOpaque: true,
    });
    // An adaptive icon's mask may cut all but the central 66 of 108 dp.
    await writeIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, {
      size: 108 * scale,
      logoRatio: 0.48,
      isOpaque: false,
    });
    // The status bar uses only the alpha channel.
    await writeIcon(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`,
      { size: 24 * scale, logoRatio: 1, isOpaque: false },
    );
  }
}

main();
