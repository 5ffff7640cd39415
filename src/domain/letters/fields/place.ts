import type { RichNode } from '../../richText/richText';
import { fieldOf } from './field';

/** Answers, or the texts that they print, by key. */
export type Values = ReadonlyMap<string, string>;

/** A field's name. In a row that repeats, all but the first add the row's number. */
export const keyFor = (name: string, row = 0) => (row ? `${name}#${row}` : name);

export const nameIn = (key: string) => key.replace(/#\d+$/, '');

export const rowOf = ({ attrs }: RichNode) => Number(attrs?.row) || 0;

export const keyOf = (node: RichNode) => keyFor(String(node.attrs?.name ?? 'field'), rowOf(node));

export const isSwitch = ({ type, attrs }: RichNode) => type === 'field' && attrs?.kind === 'switch';

/** What a field prints in this place; nothing for any other node, or a field without an answer. */
export function textAt(node: RichNode, texts: Values): string | undefined {
  const text = node.type === 'field' ? texts.get(keyOf(node)) : undefined;
  if (!text || !node.attrs?.wordings) return text;
  const { options = [], wordings } = fieldOf(node);
  return wordings?.[options.indexOf(text)] ?? text;
}
