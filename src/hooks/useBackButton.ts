import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatestCallback } from './useLatestCallback';

/** While something `covers` the screen, Android's back button calls `uncover` instead of leaving. */
export function useBackButton(covers: boolean, uncover: () => void): void {
  const close = useLatestCallback(uncover);
  useFocusEffect(
    useCallback(() => {
      if (!covers || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [covers, close]),
  );
}
