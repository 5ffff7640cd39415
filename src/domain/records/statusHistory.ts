import type { StatusEvent } from './application';

export const placeInHistory = ({ orderAt, at }: StatusEvent) => orderAt ?? at;

/** The latest change first. Each follows those that its device knew of, whatever the clocks said. */
export function inHistoryOrder(events: readonly StatusEvent[]): StatusEvent[] {
  const key = (event: StatusEvent) => `${placeInHistory(event)} ${event.id}`;
  return [...events].sort((one, other) => (key(one) < key(other) ? 1 : -1));
}

const SAME_ACTION_MS = 60_000;

/** Whether the app logged the event as the status changed. A file's events need not end in its status. */
export function wasLogged({ orderAt, writer, updatedAt, at }: StatusEvent): boolean {
  const withItsChange = Math.abs(Date.parse(updatedAt) - Date.parse(at)) < SAME_ACTION_MS;
  return orderAt !== undefined || (writer !== '' && withItsChange);
}
