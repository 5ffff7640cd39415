import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ErrorKey } from '../domain/userError';
import { describeError } from '../i18n/describeError';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_MS = 4000;
const LONG_MS = 9000;

let errorShown = false;

function show(type: 'info' | 'error', message: string, action?: ToastAction) {
  errorShown = type === 'error';
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? LONG_MS : SHORT_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showNotice(message: string, action?: ToastAction): void {
  show('info', message, action);
}

export function showError(error: unknown, fallback?: ErrorKey): void {
  show('error', describeError(error, fallback));
}

/** Takes the last failure away, so that it is not read as the result of the next try. */
export function hideError(): void {
  if (errorShown) Toast.hide();
  errorShown = false;
}
