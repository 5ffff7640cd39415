import { useColorScheme } from 'react-native';
import { dark, light, type Colors } from './colors';

export * from './colors';
export * from './shape';
export * from './type';

/** The palette for the system's light or dark setting. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}
