import { memoize } from 'es-toolkit/function';
import type { Align, SourceRun, SourceTable } from '../source';
import { child, childrenNamed, isOn, points, valueAt, type Element } from './xml';

/** Sets of properties, from the one that wins to the document's defaults. */
type Layers = (Element | undefined)[];

const ALIGNS: Record<string, Align> = {
  center: 'center',
  right: 'right',
  end: 'right',
  both: 'justify',
  distribute: 'justify',
};
/** In half points, where nothing sets one. */
const DEFAULT_SIZE = 20;
const DEEPEST_HEADING = 6;

function setting(layers: Layers, ...path: string[]): Element | undefined {
  for (const layer of layers) {
    const found = child(layer, ...path);
    if (found) return found;
  }
  return undefined;
}

/** Word merges the attributes of these elements one by one. */
const attribute = (layers: Layers, name: string, attr: string) =>
  layers.map(layer => child(layer, name)?.attrs[attr]).find(value => value !== undefined);

export interface RunStyle extends Pick<SourceRun, 'bold' | 'italic' | 'underline' | 'size'> {
  hidden: boolean;
  font: string;
}

/** Resolves what a paragraph, run or table looks like through the styles that it is based on. */
export function readStyles(root: Element | undefined) {
  const all = childrenNamed(root, 'style');
  const byId = new Map(all.map(style => [style.attrs.styleId, style]));
  const normal = all.find(({ attrs }) => attrs.type === 'paragraph' && attrs.default === '1');
  const defaults = (name: string) => child(root, 'docDefaults', `${name}Default`, name);

  const lineage = memoize((id: string | undefined) => {
    const styles = new Set<Element>();
    for (let style = id && byId.get(id); style && !styles.has(style);) {
      styles.add(style);
      style = byId.get(valueAt(style, 'basedOn') ?? '');
    }
    return [...styles];
  });
  const inherited = (id: string | undefined, name: string) =>
    lineage(id).map(style => child(style, name));
  const styleOf = (paragraph: Element) =>
    valueAt(paragraph, 'pPr', 'pStyle') ?? normal?.attrs.styleId;

  function headingLevel(paragraph: Element, layers: Layers) {
    const name = valueAt(lineage(styleOf(paragraph))[0], 'name') ?? styleOf(paragraph) ?? '';
    if (/^title$/i.test(name)) return 1;
    const outline = Number(setting(layers, 'outlineLvl')?.attrs.val) + 1;
    const level = Number(/^heading ?(\d)$/i.exec(name)?.[1] ?? outline);
    return level <= DEEPEST_HEADING ? level : undefined;
  }

  return {
    ofParagraph(paragraph: Element) {
      const own = child(paragraph, 'pPr');
      const layers = [own, ...inherited(styleOf(paragraph), 'pPr'), defaults('pPr')];
      return {
        id: styleOf(paragraph),
        align: ALIGNS[setting(layers, 'jc')?.attrs.val ?? ''] ?? 'left',
        headingLevel: headingLevel(paragraph, layers),
        list: setting(layers, 'numPr', 'numId')?.attrs.val,
        level: Number(setting(layers, 'numPr', 'ilvl')?.attrs.val ?? 0),
        before: points(attribute(layers, 'spacing', 'before')),
        after: points(attribute(layers, 'spacing', 'after')),
        /** No space between it and a paragraph of the same style. */
        snug: isOn(setting(layers, 'contextualSpacing')),
        startsPage: isOn(setting(layers, 'pageBreakBefore')),
        ruled: isOn(setting(layers, 'pBdr', 'bottom')) && !isOn(setting(layers, 'pBdr', 'left')),
      };
    },

    ofRun(run: Element | undefined, paragraph: Element): RunStyle {
      const layers = [
        child(run, 'rPr'),
        ...inherited(valueAt(run, 'rPr', 'rStyle'), 'rPr'),
        ...inherited(styleOf(paragraph), 'rPr'),
        defaults('rPr'),
      ];
      return {
        bold: isOn(setting(layers, 'b')) || undefined,
        italic: isOn(setting(layers, 'i')) || undefined,
        underline: isOn(setting(layers, 'u')) || undefined,
        size: (Number(setting(layers, 'sz')?.attrs.val) || DEFAULT_SIZE) / 2,
        hidden: isOn(setting(layers, 'vanish')),
        font: attribute(layers, 'rFonts', 'ascii') ?? '',
      };
    },

    borderOf(table: Element): SourceTable['border'] {
      const layers = [
        child(table, 'tblPr'),
        ...inherited(valueAt(table, 'tblPr', 'tblStyle'), 'tblPr'),
      ];
      const line = ['left', 'insideV']
        .map(
          side =>
            child(table, 'tr', 'tc', 'tcPr', 'tcBorders', side) ??
            setting(layers, 'tblBorders', side),
        )
        .find(isOn);
      const { val = '', sz, color = '' } = line?.attrs ?? {};
      if (!line || /^f{6}$/i.test(color)) return undefined;
      return {
        thickness: Number(sz) / 8 || 0.5,
        color: /^[\da-f]{6}$/i.test(color) ? `#${color.toLowerCase()}` : '#000000',
        dashed: /dash|dot/i.test(val),
      };
    },
  };
}

export type Styles = ReturnType<typeof readStyles>;
export type ParagraphStyle = ReturnType<Styles['ofParagraph']>;
