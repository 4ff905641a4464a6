import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import type { Sharing } from '../device';

export const shareSheet: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  // React Native's own Share cannot send a file on Android.
  async shareFile({ name, mimeType, content }) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
    await BlobUtil.fs.writeFile(path, content, 'utf8');
    await FileShare.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
