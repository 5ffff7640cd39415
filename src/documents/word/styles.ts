import type { Language } from '../../domain/language';
import type { Paper } from '../../domain/paper';
import { SHEETS } from '../paperSize';
import type { Margins, Typeface } from '../printDocument';
import type { Look } from '../resume/themes/look';
import { twips, value, xml, type Xml } from './xml';

export interface WordLook extends Look {
  language: Language;
  paper: Paper;
  margins: Margins;
  /** The body text, in pixels. */
  size: number;
  /** A factor on the gaps between things. */
  space: number;
}

/** The reader's computer lacks the bundled typefaces, so each gives way to a similar one that comes with Word. */
const FONTS: Record<Typeface, { name: string; scale: number; serif?: boolean }> = {
  sans: { name: 'Arial', scale: 1 },
  inter: { name: 'Arial', scale: 1 },
  'source-sans': { name: 'Calibri', scale: 1.1 },
  poppins: { name: 'Century Gothic', scale: 0.98 },
  serif: { name: 'Cambria', scale: 1.05, serif: true },
  lora: { name: 'Georgia', scale: 1, serif: true },
  garamond: { name: 'Garamond', scale: 1.15, serif: true },
};

const WIDE_FONTS = {
  ja: { sans: 'Yu Gothic', serif: 'Yu Mincho' },
  zh: { sans: 'Microsoft YaHei', serif: 'SimSun' },
};

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
  fr: 'fr-FR',
  ja: 'ja-JP',
  pt: 'pt-BR',
  zh: 'zh-CN',
};

export const localeOf = ({ language, paper }: WordLook) =>
  language === 'en' && paper === 'letter' ? 'en-US' : LOCALES[language];

export const sheetOf = ({ paper }: WordLook) => ({
  width: Math.round(SHEETS[paper].width * 20),
  height: Math.round(SHEETS[paper].height * 20),
});

export const textWidthOf = (look: WordLook) =>
  sheetOf(look).width - twips(look.margins.left) - twips(look.margins.right);

const hex = (color: string) => color.slice(1).toUpperCase();

function style(name: string, paragraph: Xml | undefined, text: Xml): Xml {
  const id = name.replace(/(?:^| )(.)/g, (_, letter: string) => letter.toUpperCase());
  const type = paragraph ? 'paragraph' : 'character';
  const base = paragraph && [
    value('basedOn', 'Normal'),
    !name.startsWith('List') && value('next', 'Normal'),
  ];
  return xml`<w:style w:type="${type}" w:styleId="${id}">${value('name', name)}${base}<w:qFormat/>${paragraph && xml`<w:pPr>${paragraph}</w:pPr>`}<w:rPr>${text}</w:rPr></w:style>`;
}

/** The whole look is in named styles, so that a change to one reaches every place that uses it. */
export function stylesXml(look: WordLook): Xml {
  const { palette, typefaces, language } = look;
  const wide = language === 'zh' ? 'zh' : 'ja';
  const font = (typeface: Typeface) => {
    const { name, serif } = FONTS[typeface];
    return xml`<w:rFonts w:ascii="${name}" w:hAnsi="${name}" w:eastAsia="${WIDE_FONTS[wide][serif ? 'serif' : 'sans']}" w:cs="Arial"/>`;
  };
  const type = (typeface: Typeface, ems: number, color: string, bold = false) => {
    const scale = language === wide ? 1 : FONTS[typeface].scale;
    const halfPoints = Math.round(look.size * 1.5 * ems * scale);
    const weight = bold && xml`<w:b/><w:bCs/>`;
    return xml`${font(typeface)}${weight}${value('color', hex(color))}${value('sz', halfPoints)}${value('szCs', halfPoints)}`;
  };
  const gap = (ems: number) => twips(look.size * look.space * ems);
  const spacing = (before: number, after: number) =>
    xml`<w:spacing w:before="${gap(before)}" w:after="${gap(after)}"/>`;
  const tab = xml`<w:tabs><w:tab w:val="right" w:pos="${textWidthOf(look)}"/></w:tabs>`;
  const rule = xml`<w:pBdr><w:bottom w:val="single" w:sz="6" w:space="2" w:color="${hex(palette.accent)}"/></w:pBdr>`;
  const heading = (level: number, paragraph: Xml, text: Xml) =>
    style(
      `heading ${level}`,
      xml`<w:keepLines/>${paragraph}${value('outlineLvl', level - 1)}`,
      text,
    );
  const { text, display } = typefaces;
  const { ink, quiet, accent } = palette;
  const latin = language === wide ? 'en-US' : localeOf(look);
  const languages = xml`<w:lang w:val="${latin}" w:eastAsia="${LOCALES[wide]}"/>`;
  const list = (name: string) => style(name, spacing(0.1, 0), xml``);
  return xml`${[
    xml`<w:docDefaults><w:rPrDefault><w:rPr>${type(text, 1, ink)}${languages}</w:rPr></w:rPrDefault><w:pPrDefault><w:pPr><w:widowControl/><w:spacing w:before="${gap(0.15)}" w:after="0" w:line="259" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults>`,
    xml`<w:style w:type="paragraph" w:default="1" w:styleId="Normal">${value('name', 'Normal')}<w:qFormat/></w:style>`,
    style('Title', spacing(0, 0.1), type(display, 2.4, accent, true)),
    style('Subtitle', spacing(0, 0.5), type(display, 1.22, quiet)),
    style('Contact', spacing(0.15, 0), type(text, 0.94, ink)),
    heading(1, xml`${rule}${spacing(1.4, 0.35)}`, type(display, 1.3, accent, true)),
    heading(2, xml`${tab}${spacing(0.85, 0)}`, type(display, 1.08, ink, true)),
    heading(3, xml`${tab}${spacing(0.4, 0)}`, type(text, 1, ink, true)),
    heading(4, spacing(0.3, 0), type(text, 1, ink, true)),
    list('List Bullet'),
    list('List Number'),
    style('footer', tab, type(text, 0.8, quiet)),
    style('Hyperlink', undefined, value('color', hex(accent))),
    style('Strong', undefined, xml`<w:b/><w:bCs/>`),
    style('Detail', undefined, type(text, 0.96, quiet)),
    style('Dates', undefined, type(text, 0.96, ink)),
  ]}`;
}
