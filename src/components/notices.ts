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

function show(type: 'info' | 'error', message: string, action?: ToastAction) {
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
