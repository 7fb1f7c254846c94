import { launchImageLibraryAsync } from 'expo-image-picker';
import { beforeEach, expect, test, vi } from 'vitest';
import { expoPhotoPicker } from './photoPicker';

const deletedUris = vi.hoisted(() => []);

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-image-picker', () => ({ launchImageLibraryAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    constructor(uri) {
      this.delete = () => deletedUris.push(uri);
    }
  },
}));
vi.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/encoded.jpg', base64: '/9j/AA' }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
});

beforeEach(() => void deletedUris.splice(0));

function pickGalleryPhoto(uri) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, width: 800, height: 600 }] });
  return expoPhotoPicker.pickPhoto('gallery');
}

test('deletes both cached copies of a photo', async () => {
  await pickGalleryPhoto('file:///cache/picked.jpg');
  expect(deletedUris).toEqual(['file:///cache/encoded.jpg', 'file:///cache/picked.jpg']);
});

test('keeps an original outside the cache directory', async () => {
  await pickGalleryPhoto('file:///gallery/original.jpg');
  expect(deletedUris).toEqual(['file:///cache/encoded.jpg']);
});
