import { Platform } from 'react-native';
import Cropper from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { files } from '../../testing/fakeFs';
import { cropPhoto, pickArtwork, pickPicture } from './photo';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-fs', () => require('../../testing/fakeFs'));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  clean: async () => {},
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({
      width: 30,
      height: 40,
      toEncodedImageDataAsync: async format => ({
        buffer: format === 'png' && Uint8Array.from(mockPng).buffer,
      }),
    }),
    createBlankImageAsync: async (_width, _height, _alpha, { r, g, b }) => ({
      renderIntoAsync: async () => ({
        saveToTemporaryFileAsync: async () => `/data/app cache/on-${r}${g}${b}.png`,
      }),
    }),
  },
}));

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
const mockPng = Buffer.from(PIXEL, 'base64');
const PICKED = 'file:///data/app%20cache/picked';
const labels = { title: 'Crop', zoom: 'Zoom', confirm: 'Use', cancel: 'Cancel' };

function offer(type, bytes = Buffer.from([1, 2, 3])) {
  files.set('/data/app cache/picked', bytes);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: PICKED, type }] });
}

beforeEach(() => {
  files.clear();
  Platform.OS = 'android';
});

test.each(['android', 'ios'])(
  'on %s a photo is cropped to 900 by 1200 and leaves no copy',
  async system => {
    Platform.OS = system;
    offer('image/jpeg');
    Cropper.openCropper.mockImplementation(async () => {
      if (system === 'android') files.set('/external/Pictures/resized.jpg', Buffer.alloc(1));
      return { data: 'AQID' };
    });
    expect(await cropPhoto(await pickPicture(), labels)).toBe('data:image/jpeg;base64,AQID');
    expect(Cropper.openCropper).toHaveBeenLastCalledWith(
      expect.objectContaining({ path: PICKED, width: 900, height: 1200 }),
    );
    expect(files.size).toBe(0);
  },
);

test.each([
  ['image/png', mockPng],
  ['image/webp', Buffer.from('RIFF....WEBP')],
  ['image/gif', Buffer.from('GIF89a')],
])(
  "an %s is laid on white before Android's cropper, but a logo keeps its transparency",
  async (type, bytes) => {
    offer(type, bytes);
    expect(await pickPicture()).toBe('file:///data/app%20cache/on-111.png');
    offer(type, bytes);
    expect(await pickArtwork()).toBe(`data:image/png;base64,${PIXEL}`);
    const [options] = launchImageLibrary.mock.lastCall;
    expect([options.maxWidth, options.quality]).toEqual([undefined, undefined]);
  },
);

test('a WebP logo that iOS calls a JPEG becomes a PNG', async () => {
  Platform.OS = 'ios';
  offer('image/jpg', Buffer.from('RIFF....WEBP'));
  expect(await pickArtwork()).toBe(`data:image/png;base64,${PIXEL}`);
});

test('cancelling either step gives nothing', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickPicture()).toBeUndefined();
  Cropper.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  expect(await cropPhoto(PICKED, labels)).toBeUndefined();
});

test('a denial by either library is reported as one', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(pickPicture()).rejects.toMatchObject({ of: 'library' });
  Cropper.openCropper.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });
  await expect(cropPhoto(PICKED, labels)).rejects.toMatchObject({ of: 'library' });
});
