const HOLD_MS = 500;
const SLOP = 10;

/**
 * Calls `handle` once for a finger held still, or for a context menu, which is how Android reports
 * one. `handle` answers whether it took the press. Gives the function that stops listening.
 */
export function onLongPress(area: HTMLElement, handle: (target: Element) => boolean): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let origin: Touch | undefined;
  let taken = false;
  const cancel = () => clearTimeout(timer);
  const fire = (target: EventTarget | null) => {
    cancel();
    taken ||= target instanceof Element && handle(target);
  };
  const start = ({ touches, target }: TouchEvent) => {
    cancel();
    taken = false;
    origin = touches[0];
    if (touches.length === 1) timer = setTimeout(() => fire(target), HOLD_MS);
  };
  const move = ({ touches: { 0: touch } }: TouchEvent) => {
    if (!touch || !origin) return;
    if (Math.hypot(touch.clientX - origin.clientX, touch.clientY - origin.clientY) > SLOP) cancel();
  };
  const end = (event: TouchEvent) => {
    cancel();
    if (taken && event.cancelable) event.preventDefault();
    origin = undefined;
  };
  const menu = (event: MouseEvent) => {
    if (!origin) taken = false;
    fire(event.target);
    if (taken) event.preventDefault();
  };
  area.addEventListener('touchstart', start, { ...options, passive: true });
  area.addEventListener('touchmove', move, { ...options, passive: true });
  area.addEventListener('touchend', end, options);
  area.addEventListener('touchcancel', end, options);
  area.addEventListener('contextmenu', menu, options);
  return () => {
    cancel();
    listening.abort();
  };
}
