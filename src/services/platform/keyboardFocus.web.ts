import type * as Phone from './keyboardFocus';

let visited: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLButtonElement)
    visited = [target, ...visited.filter(button => button !== target && button.isConnected)];
});

const isShown = (element: Element | null) => !!element?.getClientRects().length;

export const restoreFocus: typeof Phone.restoreFocus = () => {
  requestAnimationFrame(() => {
    const { activeElement, body } = document;
    if (activeElement === body || !isShown(activeElement))
      visited.find(isShown)?.focus({ preventScroll: true });
  });
};
