import { Platform } from 'react-native';
import { scaleImage } from './scaleImage';

jest.mock('react-native', () => ({ Platform: {}, PixelRatio: { get: () => 3 } }));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromEncodedImageDataAsync: async ({ buffer }) => ({
      resizeAsync: async (width, height) => ({
        async toEncodedImageDataAsync(_format, quality) {
          const density = require('react-native').Platform.OS === 'ios' ? 3 : 1;
          const facts = [buffer.byteLength, width * density, height * density, quality];
          return { buffer: Uint16Array.from(facts).buffer };
        },
      }),
    }),
  },
}));

test.each(['android', 'ios'])('on %s the result has the pixels asked for', async system => {
  Platform.OS = system;
  const bytes = new Uint8Array(10).subarray(2, 6);
  const { buffer } = await scaleImage(bytes, { format: 'jpg', width: 900, height: 1200 });
  expect([...new Uint16Array(buffer)]).toEqual([4, 900, 1200, 85]);
});
