import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { documentFileStore, keychainStore } from './storage';

const mockSourcesByPath = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    cp: async (source: string, path: string) =>
      mockSourcesByPath.set(path, source),
    exists: async (path: string) => mockSourcesByPath.has(path),
    unlink: async (path: string) => mockSourcesByPath.delete(path),
  },
}));

describe('keychainStore', () => {
  it('returns null for a missing key', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await keychainStore.getItem('session')).toBeNull();
  });

  it('rejects when the keystore refuses a value', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(keychainStore.setItem('session', 'token')).rejects.toThrow(
      'did not store',
    );
  });
});

describe('documentFileStore', () => {
  it('copies a photo from its decoded path to the documents directory', async () => {
    const photoId = await documentFileStore.savePhoto('file:///a%20b.jpg');

    expect(mockSourcesByPath.get(`/documents/receipt-${photoId}.jpg`)).toBe(
      '/a b.jpg',
    );
  });

  it('appends a photo as a file part', async () => {
    const photoId = await documentFileStore.savePhoto('file:///photo.jpg');
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');

    await documentFileStore.appendPhoto(formData, 'image', photoId);

    expect(append).toHaveBeenCalledWith('image', {
      uri: await documentFileStore.getPhotoUri(photoId),
      name: `${photoId}.jpg`,
      type: 'image/jpeg',
    });
  });

  it('refuses to append a deleted photo', async () => {
    const photoId = await documentFileStore.savePhoto('file:///photo.jpg');
    await documentFileStore.deletePhoto(photoId);

    await expect(
      documentFileStore.appendPhoto(new FormData(), 'image', photoId),
    ).rejects.toThrow('is not stored');
  });
});
