export interface Point {
  x: number;
  y: number;
}

function spanOf({ touches }: TouchEvent) {
  const [a, b] = [touches.item(0), touches.item(1)];
  if (!a || !b) return undefined;
  return {
    length: Math.max(1, Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)),
    centre: { x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2 },
  };
}

/** Reports each step of a pinch, by two fingers or a touchpad, in place of the browser's own zoom. */
export function onPinch(target: HTMLElement, zoom: (factor: number, centre: Point) => void): void {
  let last: ReturnType<typeof spanOf>;
  const active = { passive: false };
  for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
    target.addEventListener(type, event => (last = spanOf(event)), { passive: true });
  }
  target.addEventListener(
    'touchmove',
    event => {
      const span = spanOf(event);
      if (!span || !last) return;
      if (event.cancelable) event.preventDefault();
      zoom(span.length / last.length, span.centre);
      last = span;
    },
    active,
  );
  // A touchpad's pinch arrives as a wheel with the control key.
  target.addEventListener(
    'wheel',
    event => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoom(Math.exp(-Math.max(-25, Math.min(25, event.deltaY)) / 100), {
        x: event.clientX,
        y: event.clientY,
      });
    },
    active,
  );
  // iOS ignores touch-action for its own zoom.
  target.addEventListener('gesturestart', event => event.preventDefault());
}
