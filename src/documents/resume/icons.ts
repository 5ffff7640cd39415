import { html, type Html } from '../html';
import type { Piece } from './pieces';

const PATHS: Partial<Record<NonNullable<Piece['kind']>, string>> = {
  email: 'M2 3.5h12v9H2zM2.3 4 8 8.7 13.7 4',
  phone:
    'M5.5 1.5h5a1 1 0 0 1 1 1v11a1 1 0 0 1-1 1h-5a1 1 0 0 1-1-1v-11a1 1 0 0 1 1-1zM7.3 12.2h1.4',
  address:
    'M8 14.5C5 11.2 3.4 8.7 3.4 6.2a4.6 4.6 0 0 1 9.2 0c0 2.5-1.6 5-4.6 8.3zM6.5 6.2a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0',
  link: 'M2 8a6 6 0 1 0 12 0A6 6 0 1 0 2 8h12M8 2c-3.3 3.3-3.3 8.7 0 12 3.3-3.3 3.3-8.7 0-12',
};

export function iconOf({ kind }: Piece): Html | undefined {
  const path = kind && PATHS[kind];
  return path
    ? html`<svg class="icon" viewBox="0 0 16 16" aria-hidden="true"><path d="${path}" /></svg>`
    : undefined;
}
