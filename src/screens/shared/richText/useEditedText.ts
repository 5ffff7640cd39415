import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { EditedText } from '../../../bridge/editedText';
import { useLatestCallback } from '../../../context/useLatestCallback';
import { flushDrafts } from '../../../context/useDraft';
import type { RichText } from '../../../domain/richText';

const BURST_MS = 250;

/**
 * Holds every key at once, but gives the screen a burst of them together, so that it is not drawn
 * again for each. What is waiting goes out when the screen closes or the app leaves the foreground.
 */
export function useEditedText(first: RichText | undefined, onChange: (value: RichText) => void) {
  const give = useLatestCallback(onChange);
  const [held] = useState(() => {
    const text = new EditedText(first);
    const release = () => {
      const value = text.release();
      if (value) give(value);
    };
    const releaseLater = throttle(release, BURST_MS, { leading: false });
    // Timers stop in the background, so neither this delay nor the autosave's would end there.
    const releaseSoon = () => {
      if (AppState.currentState !== 'background') return releaseLater();
      release();
      void flushDrafts();
    };
    return { text, release, releaseSoon };
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', held.release);
    return () => {
      subscription.remove();
      held.release();
    };
  }, [held]);
  return held;
}
