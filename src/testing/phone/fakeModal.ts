import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const CLOSING_MS = 30;

/** What UIKit has on screen, or is still taking off it. */
export const presented = new Map<object, 'open' | 'closing'>();

/** Puts something on screen, and gives the function that closes it. iOS shows one thing at a time. */
export function present(name) {
  if (Platform.OS !== 'ios') return () => {};
  if (presented.size > 0) console.error(`iOS refuses ${name} while another sheet is there`);
  const sheet = {};
  presented.set(sheet, 'open');
  return (onGone?) => {
    presented.set(sheet, 'closing');
    setTimeout(() => {
      presented.delete(sheet);
      onGone?.();
    }, CLOSING_MS);
  };
}

export default function ModalHost(props) {
  const latest = useRef(props);
  latest.current = props;
  useEffect(() => {
    if (!props.visible) return;
    const close = present('a modal');
    // An unmounted modal is dismissed too, but tells nobody.
    return () => void close(() => !latest.current.visible && latest.current.onDismiss());
  }, [props.visible]);
  return createElement('RCTModalHostView', props);
}
