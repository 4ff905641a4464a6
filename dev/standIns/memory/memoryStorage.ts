import type { FileStore, KeyValueStore } from '../../../services/device';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

/** A photo is represented by its source URI, which is also what an upload carries. */
export function createMemoryFileStore() {
  const urisByPhotoId = new Map<string, string>();
  let savedCount = 0;

  async function getPhotoUri(photoId: string) {
    const uri = urisByPhotoId.get(photoId);
    if (!uri) {
      throw new Error(`photoId ${photoId} is not stored`);
    }
    return uri;
  }

  const fileStore: FileStore = {
    getPhotoUri,
    savePhoto: async sourceUri => {
      savedCount += 1;
      const photoId = `photo-${savedCount}`;
      urisByPhotoId.set(photoId, sourceUri);
      return photoId;
    },
    appendPhoto: async (formData, fieldName, photoId) => {
      formData.append(fieldName, await getPhotoUri(photoId));
    },
    deletePhoto: async photoId => {
      urisByPhotoId.delete(photoId);
    },
  };
  return { ...fileStore, urisByPhotoId };
}
