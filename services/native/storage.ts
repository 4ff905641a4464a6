import BlobUtil from 'react-native-blob-util';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { v4 as createUuid } from 'uuid';
import type { FileStore, SecureStore } from '../device';

export const keychainStore: SecureStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable when a notification starts the app on a locked phone, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`the keystore did not store key ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

/** The documents directory, unlike the cache, is never purged by the system. */
function getPhotoPath(photoId: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/receipt-${photoId}.jpg`;
}

export const documentFileStore: FileStore = {
  async savePhoto(sourceUri) {
    const photoId = createUuid();
    const sourcePath = decodeURIComponent(sourceUri.replace('file://', ''));
    await BlobUtil.fs.cp(sourcePath, getPhotoPath(photoId));
    return photoId;
  },
  getPhotoUri: async photoId => `file://${getPhotoPath(photoId)}`,
  async appendPhoto(formData, fieldName, photoId) {
    const path = getPhotoPath(photoId);
    // React Native would report a missing file as a network error, which the queue retries forever.
    if (!(await BlobUtil.fs.exists(path))) {
      throw new Error(`photoId ${photoId} is not stored`);
    }
    formData.append(fieldName, {
      uri: `file://${path}`,
      name: `${photoId}.jpg`,
      type: 'image/jpeg',
    });
  },
  async deletePhoto(photoId) {
    const path = getPhotoPath(photoId);
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },
};
