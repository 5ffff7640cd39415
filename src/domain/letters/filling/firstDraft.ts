import type { RichNode, RichText } from '../../richText/richText';
import { textAt, valueNodes } from '../fields';
import { omitEmpty } from '../fields/omit';
import { unitsOf, type Unit } from './units';

/** The units `from` to `to` that one use of a field printed. */
export interface Place {
  field: RichNode;
  from: number;
  to: number;
}

/** What was left out with empty fields, and the position that it would have. */
export interface Omission {
  at: number;
  units: Unit[];
}

/** A letter as filling left it, before any edit by hand. */
export interface FirstDraft {
  units: Unit[];
  places: Place[];
  omissions: Omission[];
}

/** For each node of the source, what is left of it once the empty fields have gone. */
function remainsOf(source: RichText, texts: ReadonlyMap<string, string>) {
  const tagged = (node: RichNode): RichNode => ({
    ...node,
    attrs: { ...node.attrs, origin: node },
    content: node.content?.map(tagged),
  });
  const remains = new Map<unknown, RichNode>();
  const collect = (node: RichNode) => {
    remains.set(node.attrs?.origin, node);
    node.content?.forEach(collect);
  };
  collect(omitEmpty(tagged(source), texts));
  return remains;
}

/** Fills a source again, and notes which text came from which field and what was left out where. */
export function firstDraft(source: RichText, texts: ReadonlyMap<string, string>): FirstDraft {
  const remains = remainsOf(source, texts);
  const draft: FirstDraft = { units: [], places: [], omissions: [] };
  const { units, places, omissions } = draft;
  const omit = (gone: Unit[]) => {
    if (gone.length === 0) return;
    const last = omissions[omissions.length - 1];
    if (last?.at === units.length) gone.forEach(unit => last.units.push(unit));
    else omissions.push({ at: units.length, units: gone });
  };
  function visit(node: RichNode, depth: number) {
    const rest = remains.get(node);
    const value = textAt(node, texts);
    if (!rest) omit(unitsOf([node], depth));
    else if (value !== undefined) {
      const from = units.length;
      unitsOf(valueNodes(value, node), depth, units);
      places.push({ field: node, from, to: units.length });
    } else if (node.text !== undefined) {
      const { text = '' } = rest;
      const start = node.text.indexOf(text);
      const all = unitsOf([node], depth);
      omit(all.slice(0, start));
      all.slice(start, start + text.length).forEach(unit => units.push(unit));
      omit(all.slice(start + text.length));
    } else {
      unitsOf([{ ...node, content: undefined }], depth, units);
      node.content?.forEach(child => visit(child, depth + 1));
    }
  }
  source.content?.forEach(block => visit(block, 0));
  return draft;
}
