export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Secrets, held in the platform keystore. */
export type SecureStore = Omit<KeyValueStore, 'getAllKeys'>;

/**
 * JPEG photos that survive a restart. Persist the photo id, never its URI:
 * iOS moves the app's directories on update.
 */
export interface FileStore {
  /** Copies the photo at `sourceUri` to durable storage and returns its id. */
  savePhoto(sourceUri: string): Promise<string>;
  /** Returns a URI that an Image can display. */
  getPhotoUri(photoId: string): Promise<string>;
  /** Adds the photo to a multipart body. Rejects when `photoId` is not stored. */
  appendPhoto(
    formData: FormData,
    fieldName: string,
    photoId: string,
  ): Promise<void>;
  /** Resolves also when `photoId` is not stored. */
  deletePhoto(photoId: string): Promise<void>;
}
