import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeImageProcessor, systemPhotoLibrary } from './photos';

const mockCrop = jest.fn(async () => ({
  saveToTemporaryFileAsync: async () => '/tmp/cropped.jpg',
}));

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///tmp/resized.jpg',
    path: '/tmp/resized.jpg',
  })),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({
      width: 3000,
      height: 4000,
      cropAsync: mockCrop,
    }),
  },
}));

const resize = jest.mocked(ImageResizer.createResizedImage);

beforeEach(() => {
  jest.clearAllMocks();
});

describe('preparePhoto', () => {
  // Regression case 7: limiting the longer side to 1600 px made long receipts unreadable.
  it('limits the width to 1600 px at quality 70, and never upscales', async () => {
    await nativeImageProcessor.preparePhoto('file:///photo.heic');

    expect(resize.mock.calls).toEqual([
      [
        'file:///photo.heic',
        1600,
        10_000,
        'JPEG',
        70,
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true },
      ],
    ]);
  });

  it('turns a camera photo upright, crops it, and then compresses it', async () => {
    await nativeImageProcessor.preparePhoto('file:///photo.jpg', {
      previewSize: { width: 400, height: 800 },
      frame: { x: 50, y: 100, width: 300, height: 500 },
    });

    expect(mockCrop).toHaveBeenCalledWith(750, 500, 2250, 3000);
    expect(resize.mock.calls.map(([uri]) => uri)).toEqual([
      'file:///photo.jpg',
      'file:///tmp/cropped.jpg',
    ]);
  });
});

describe('pickPhotos', () => {
  const pick = jest.mocked(launchImageLibrary);

  it('returns no more photos than requested', async () => {
    pick.mockResolvedValue({ assets: [{ uri: 'first' }, { uri: 'second' }] });

    expect(await systemPhotoLibrary.pickPhotos(1)).toEqual(['first']);
  });

  it('returns none when the user cancels', async () => {
    pick.mockResolvedValue({ didCancel: true });

    expect(await systemPhotoLibrary.pickPhotos(1)).toEqual([]);
  });

  it('rejects when the picker fails', async () => {
    pick.mockResolvedValue({ errorCode: 'permission' });

    await expect(systemPhotoLibrary.pickPhotos(1)).rejects.toThrow(
      'permission',
    );
  });
});
