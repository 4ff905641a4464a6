import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import { shareSheet } from './sharing';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares a file from the cache, which the Android file provider exposes', async () => {
  await shareSheet.shareFile({
    name: 'export.json',
    mimeType: 'application/json',
    content: '{}',
  });

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/export.json',
    '{}',
    'utf8',
  );
  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/export.json',
    type: 'application/json',
    failOnCancel: false,
  });
});
