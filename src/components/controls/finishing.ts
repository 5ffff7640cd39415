import { useEffect, useRef } from 'react';
import { AppState, type TextInputProps } from 'react-native';

type Finish = { current: (() => void) | undefined };

/** The field that has the cursor, until it is finished. */
let active: Finish | undefined;

/** Finishes the field that has the cursor. On a phone, pressing a button does not take the cursor away. */
export function finishTyping(): void {
  const field = active;
  active = undefined;
  field?.current?.();
}

type Blur = Parameters<NonNullable<TextInputProps['onBlur']>>[0];

/** A browser also reports a blur when its window is left, though the field keeps the cursor. */
function keepsCursor(event: Blur | undefined) {
  const input = event?.target as { ownerDocument?: { activeElement?: unknown } } | undefined;
  return !!input && input.ownerDocument?.activeElement === input;
}

/** Calls `onFinish` when a field that had the cursor is left, confirmed or closed by the user. */
export function useFinishing(onFinish: (() => void) | undefined) {
  const field = useRef(onFinish);
  field.current = onFinish;
  useEffect(
    () => () => {
      if (active !== field) return;
      // Android closes the screens of an app in the background without the user's doing.
      if (AppState.currentState === 'background') active = undefined;
      else finishTyping();
    },
    [],
  );
  return {
    begin() {
      if (active !== field) finishTyping();
      active = field;
    },
    end(blur?: Blur) {
      if (active === field && !keepsCursor(blur)) finishTyping();
    },
  };
}
