import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ErrorKey } from '../../domain/userError';
import { describeError } from '../../i18n/describeError';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_MS = 4000;
const LONG_MS = 9000;

type Message = { type: 'info' | 'error'; text1: string; props: { action?: ToastAction } };

let current: { message: Message; until: number } | undefined;

/** Shows the newest toast for the time that it has left. */
export function resumeToast(): void {
  if (!current || current.until <= Date.now()) return;
  Toast.show({
    ...current.message,
    visibilityTime: current.until - Date.now(),
    onHide: () => (current = undefined),
  });
}

function show(type: Message['type'], text1: string, action?: ToastAction) {
  const until = Date.now() + (action || type === 'error' ? LONG_MS : SHORT_MS);
  current = { message: { type, text1, props: { action } }, until };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(text1);
}

export function showNotice(message: string, action?: ToastAction): void {
  show('info', message, action);
}

let lastUndo: { action: ToastAction; offer: () => void } | undefined;

/** A notice with Undo. If it replaces another, that one is offered again once this one is undone. */
export function offerUndo(message: string, undo: () => void): void {
  const replacing = current && current.until > Date.now() && current.message.props.action;
  const earlier = replacing === lastUndo?.action ? lastUndo : undefined;
  const action = {
    label: t('common.undo'),
    onPress() {
      undo();
      earlier?.offer();
    },
  };
  function offer() {
    lastUndo = { action, offer };
    showNotice(message, action);
  }
  offer();
}

export function showError(error: unknown, fallback?: ErrorKey): void {
  show('error', describeError(error, fallback));
}

/** Takes the last failure away, so that it is not read as the result of the next try. */
export function hideError(): void {
  if (current?.message.type !== 'error') return;
  current = undefined;
  Toast.hide();
}
