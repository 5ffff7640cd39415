import type { Numbering } from '../source';
import { childrenNamed, valueAt, type Element } from './xml';

const FORMATS: Record<string, Numbering> = {
  lowerLetter: 'a',
  upperLetter: 'A',
  lowerRoman: 'i',
  upperRoman: 'I',
};

export interface Marker {
  level: number;
  /** None for a bullet. */
  numbering?: Numbering;
  number: number;
}

const atLevel = (elements: Element[], level: number) =>
  elements.find(({ attrs }) => Number(attrs.ilvl) === level);

/** Gives each list paragraph its marker. Call it in reading order, since it counts. */
export function readNumbering(root: Element | undefined) {
  const byId = (name: string) =>
    new Map(childrenNamed(root, name).map(list => [list.attrs[`${name}Id`], list]));
  const [lists, designs] = [byId('num'), byId('abstractNum')];
  const counts = new Map<string, number[]>();

  return (id: string | undefined, level: number): Marker | undefined => {
    const list = id && lists.get(id);
    if (!list || !(level >= 0 && level < 9)) return undefined;
    const override = atLevel(childrenNamed(list, 'lvlOverride'), level);
    const design = designs.get(valueAt(list, 'abstractNumId'));
    const look = atLevel(
      [...childrenNamed(override, 'lvl'), ...childrenNamed(design, 'lvl')],
      level,
    );
    const format = valueAt(look, 'numFmt') ?? 'bullet';
    if (format === 'none') return undefined;
    const counted = (counts.get(id) ?? []).slice(0, level + 1);
    const start = Number(valueAt(override, 'startOverride') ?? valueAt(look, 'start')) || 1;
    const number = (counted[level] ?? start - 1) + 1;
    counted[level] = number;
    counts.set(id, counted);
    return { level, number, numbering: format === 'bullet' ? undefined : (FORMATS[format] ?? '1') };
  };
}
