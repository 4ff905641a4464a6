import { del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { FileStore, KeyValueStore } from '../../../services/device';

export function createLocalStorageStore(namespace: string): KeyValueStore {
  const prefix = `${namespace}.`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

async function readPhoto(photoId: string): Promise<Blob> {
  const photo = await get<Blob>(photoId);
  if (!photo) {
    throw new Error(`photoId ${photoId} is not stored`);
  }
  return photo;
}

export const indexedDbFileStore: FileStore = {
  async savePhoto(sourceUri) {
    const photoId = createUuid();
    await set(photoId, await (await fetch(sourceUri)).blob());
    return photoId;
  },
  getPhotoUri: async photoId => URL.createObjectURL(await readPhoto(photoId)),
  async appendPhoto(formData, fieldName, photoId) {
    formData.append(fieldName, await readPhoto(photoId), `${photoId}.jpg`);
  },
  deletePhoto: photoId => del(photoId),
};
