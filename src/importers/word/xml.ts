import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { UserError } from '../../domain/userError';

/** An XML element. Names have no prefix, since programs choose prefixes as they like. */
export interface Element {
  name: string;
  attrs: Record<string, string | undefined>;
  children: Element[];
  text: string;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

function elementOf(node: XmlElement): Element {
  const attrs: Element['attrs'] = {};
  for (const name in node.attributes) attrs[localName(name)] = node.attributes[name];
  const children = node.children.filter(inner => inner instanceof XmlElement).map(elementOf);
  return { name: localName(node.name), attrs, children, text: children.length ? '' : node.text };
}

export function readXml(bytes: Uint8Array): Element | undefined {
  try {
    const { root } = parseXml(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    return root ? elementOf(root) : undefined;
  } catch {
    throw new UserError('error.archiveDamaged');
  }
}

/** The first element along a path of names. */
export const child = (element: Element | undefined, ...path: string[]) =>
  path.reduce((parent, name) => parent?.children.find(inner => inner.name === name), element);

export const childrenNamed = (element: Element | undefined, name: string) =>
  element?.children.filter(inner => inner.name === name) ?? [];

/** Word keeps most settings in a `val` attribute. */
export const valueAt = (element: Element | undefined, ...path: string[]) =>
  child(element, ...path)?.attrs.val;

/** A switch is on by being there, unless its value says otherwise. */
export const isOn = (element: Element | undefined) =>
  !!element && !/^(0|false|off|none|nil)$/.test(element.attrs.val ?? '');

/** The outermost elements of these names. Of two versions of one drawing, the older is passed over. */
export const descendants = (element: Element | undefined, ...names: string[]): Element[] =>
  (element?.children ?? []).flatMap(inner => {
    if (names.includes(inner.name)) return inner;
    return inner.name === 'Fallback' ? [] : descendants(inner, ...names);
  });

/** Word measures in twentieths of a point. */
export const points = (twips: string | undefined) => Number(twips) / 20 || 0;
