import { faceOf, FAMILIES, type Face } from './catalog';
import { charactersOf } from './files';

// List markers and page numbers are in no text node, so a style's first face always gets these.
const ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const CLUSTERS = /\P{M}\p{M}+|[^ -~\t\n\r]/gu;
const UNDRAWN = /[\p{Default_Ignorable_Code_Point}\p{Cc}\p{Zl}\p{Zp}]/u;
// Spares loading a CJK font's list for a script or an emoji that it cannot have.
const CJK_BLOCKS =
  /^[\u02c7-\u02d9\u2000-\ua4cf\uf900-\uffef\u{1f100}-\u{1f2ff}\u{20000}-\u{3ffff}]/u;

interface Run {
  family: string;
  weight: number;
  italic: boolean;
  clusters: Set<string>;
}

export interface FontNeeds {
  faces: Map<Face, Set<string>>;
  foreign: string[];
}

function addRun(runs: Map<string, Run>, style: CSSStyleDeclaration, text: string) {
  const { fontFamily: family, fontWeight, fontStyle } = style;
  const key = fontWeight + fontStyle + family;
  let run = runs.get(key);
  if (!run) {
    run = {
      family,
      weight: Number(fontWeight),
      italic: fontStyle !== 'normal',
      clusters: new Set(),
    };
    runs.set(key, run);
  }
  const drawn =
    style.textTransform === 'none' ? text : text + text.toUpperCase() + text.toLowerCase();
  for (const cluster of drawn.match(CLUSTERS) ?? []) run.clusters.add(cluster);
}

/** Finds which characters of which bundled faces some pages draw. */
export class FontUsage {
  private readonly runs = new Map<string, Run>();
  private readonly generated: { selector: string; pseudo: string }[] = [];

  constructor(sheet: CSSStyleSheet | null) {
    for (const rule of sheet?.cssRules ?? []) {
      if (!(rule instanceof CSSStyleRule)) continue;
      if (!/["']/.test(rule.style.content + rule.style.listStyleType)) continue;
      for (const pseudo of ['::before', '::after', '::marker']) {
        const selector = rule.selectorText.replace(/::(before|after|marker)/g, '');
        if (rule.selectorText.includes(pseudo)) this.generated.push({ selector, pseudo });
      }
      if (rule.style.listStyleType) this.generated.push({ selector: 'li', pseudo: '::marker' });
    }
  }

  add(page: Element): void {
    const walker = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
    for (let node; (node = walker.nextNode() as Text | null);) {
      if (node.parentElement) addRun(this.runs, getComputedStyle(node.parentElement), node.data);
    }
    for (const { selector, pseudo } of this.generated) {
      for (const element of page.querySelectorAll(selector)) {
        const style = getComputedStyle(element, pseudo);
        addRun(this.runs, style, style.content + style.listStyleType);
      }
    }
  }

  async needs(): Promise<FontNeeds> {
    const faces = new Map<Face, Set<string>>();
    const foreign = new Set<string>();
    const use = (face: Face, characters: Iterable<string>) => {
      const used = faces.get(face) ?? new Set();
      for (const character of characters) used.add(character);
      faces.set(face, used);
    };
    for (const { family, weight, italic, clusters } of this.runs.values()) {
      const stack = family
        .split(',')
        .flatMap(name => FAMILIES.filter(known => known.name === name.replace(/["']/g, '').trim()));
      if (stack[0]) use(faceOf(stack[0], weight, italic), ASCII);
      const left = new Set(clusters);
      for (const candidate of stack) {
        const wanted = [...left].filter(cluster => !candidate.cjk || CJK_BLOCKS.test(cluster));
        if (wanted.length === 0) continue;
        const face = faceOf(candidate, weight, italic);
        const known = await charactersOf(face);
        for (const cluster of wanted) {
          if (![...cluster].every(character => known.has(character) || UNDRAWN.test(character)))
            continue;
          use(face, cluster);
          left.delete(cluster);
        }
      }
      left.forEach(cluster => foreign.add(cluster));
    }
    return { faces, foreign: [...foreign] };
  }
}
