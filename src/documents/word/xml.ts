import { directionOf, hasRightToLeft } from '../../domain/richText/direction';
import { html, type Html, type HtmlPart } from '../html';

/** XML is escaped as HTML is. Word wants the children of a property list in the order of its schema. */
export const xml = html;
export type Xml = Html;

/** Twentieths of a point, from CSS pixels. */
export const twips = (pixels: number) => Math.round(pixels * 15);

export const value = (name: string, content: string | number) =>
  xml`<w:${name} w:val="${content}"/>`;

export interface RunLook {
  style?: 'Hyperlink' | 'Strong' | 'Detail' | 'Dates';
  /** False switches off the bold of a heading, which a character style cannot. */
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  /** In pixels. */
  size?: number;
}

const CONTROLS: Record<string, Xml | undefined> = { '\t': xml`<w:tab/>`, '\n': xml`<w:br/>` };

export function run(text: string, { style, bold, italic, underline, size }: RunLook = {}): Xml {
  if (!text) return xml``;
  const look = [
    style && value('rStyle', style),
    bold !== undefined && [value('b', Number(bold)), value('bCs', Number(bold))],
    italic && xml`<w:i/><w:iCs/>`,
    !!size && value('sz', Math.round(size * 1.5)),
    underline && value('u', 'single'),
    hasRightToLeft(text) && directionOf(text) === 'rtl' && xml`<w:rtl/>`,
  ];
  const content = text
    .split(/([\t\n])/)
    .map(part => part && (CONTROLS[part] ?? xml`<w:t xml:space="preserve">${part}</w:t>`));
  return xml`<w:r><w:rPr>${look}</w:rPr>${content}</w:r>`;
}

export interface ParagraphLook {
  style?: string;
  keep?: boolean;
  newPage?: boolean;
  /** Properties that the schema has after these, from `numPr` on. */
  more?: HtmlPart;
}

export function paragraph(content: HtmlPart, { style, keep, newPage, more }: ParagraphLook = {}) {
  const look = [
    style && value('pStyle', style),
    keep && xml`<w:keepNext/>`,
    newPage && xml`<w:pageBreakBefore/>`,
    more,
  ];
  return xml`<w:p><w:pPr>${look}</w:pPr>${content}</w:p>`;
}

/** A paragraph, or nothing when it would be empty. */
export const line = (content: HtmlPart, look?: ParagraphLook) =>
  xml`${content}`.markup ? paragraph(content, look) : undefined;
