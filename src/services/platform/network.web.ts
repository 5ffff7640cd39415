import type * as Phone from './network';

const EVENTS = ['online', 'offline'];

export const watchConnection: typeof Phone.watchConnection = listener => {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach(name => window.addEventListener(name, report));
  report();
  return () => EVENTS.forEach(name => window.removeEventListener(name, report));
};
