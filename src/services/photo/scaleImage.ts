import { PixelRatio, Platform } from 'react-native';
import type { ScaleImage } from '../../domain/images/storedImage';
import { PHOTO } from '../../domain/images/picking';

export const scaleImage: ScaleImage = async (bytes, { format, width, height }) => {
  const { Images } = await import('react-native-nitro-image');
  const picture = await Images.loadFromEncodedImageDataAsync({
    buffer: bytes.slice().buffer,
    imageFormat: format,
    // Neither system reads these two.
    width,
    height,
  });
  // iOS takes a size in points, and draws it with the screen's density.
  const density = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const side = (pixels: number) => Math.max(1, Math.floor(pixels / density));
  const smaller = await picture.resizeAsync(side(width), side(height));
  const { buffer } = await smaller.toEncodedImageDataAsync(format, PHOTO.quality * 100);
  return new Uint8Array(buffer);
};
