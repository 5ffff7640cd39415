import { bulletPattern } from '../../../domain/richText/bullets';
import type { Marker } from '../blocks';

const BULLET = new RegExp(`^${bulletPattern('■○·◆◇★→')}`);
const DASH = /^[-–—−*o]$/;
const NUMBER =
  /^[(（]?(\d{1,3}|[a-z]|[A-Z]|[ivx]{2,5}|[IVX]{2,5})(?:[.)]$|[）．、]|\.(?=[\u3040-\u9FFF]))/;
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');

export interface WrittenMarker {
  /** How many characters of the word it takes. */
  length: number;
  /** Whether it can be nothing but a marker. */
  certain: boolean;
  /** "i." is the first Roman numeral or the ninth letter. */
  readings: Marker[];
}

/** The list marker that a line's first word is or starts with. */
export function markerIn(word: string): WrittenMarker | undefined {
  const bullet = BULLET.test(word);
  if (bullet || DASH.test(word)) return { length: 1, certain: bullet, readings: [{ value: 0 }] };
  const [written, label] = NUMBER.exec(word) ?? [];
  if (!written || !label) return undefined;
  const lower = label.toLowerCase();
  const readings: Marker[] = [];
  if (/\d/.test(label)) readings.push({ numbering: '1', value: Number(label) });
  else if (label.length === 1) {
    readings.push({ numbering: label === lower ? 'a' : 'A', value: lower.charCodeAt(0) - 96 });
  }
  if (ROMAN.includes(lower)) {
    readings.push({ numbering: label === lower ? 'i' : 'I', value: ROMAN.indexOf(lower) + 1 });
  }
  return { length: written.length, certain: false, readings };
}

/** Whether the text is only a marker or a section number, which belongs to the text after it. */
export const isLoneMarker = (text: string) =>
  markerIn(text)?.length === text.length || /^[☐☑☒□]$/.test(text);
