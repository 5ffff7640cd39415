import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { zipSync } from 'fflate';
import type { List } from '../../domain/richText/tidyNodes';
import type { HtmlPart } from '../html';
import { localeOf, sheetOf, stylesXml, type WordLook } from './styles';
import { paragraph, run, twips, value, xml, type Xml } from './xml';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const WORD_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const NAMESPACES = xml`xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATION}" xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:pic="${SCHEMAS}/drawingml/2006/picture"`;
/** Word refuses a file with one of these. */
const NOT_XML = /[^\t\n\r -\ufffd]/g;

export const DOCX_TYPE = `${WORD_TYPE}.document`;
export const LIST_INDENT = 300;
export const LIST_LEVELS = 9;

const NUMBER_FORMATS = { a: 'lowerLetter', A: 'upperLetter', i: 'lowerRoman', I: 'upperRoman' };
const BULLETS = 1;

const part = (content: Xml) =>
  utf8fromStringLoose(
    `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${content.markup.replace(NOT_XML, '')}`,
  );

const relationships = (list: HtmlPart) =>
  part(xml`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list}</Relationships>`);

const relationship = (id: string, type: string, target: string, external = false) =>
  xml`<Relationship Id="${id}" Type="${type}" Target="${target}"${external && xml` TargetMode="External"`}/>`;

function listDefinition(format: string, start: number): Xml {
  const levels = Array.from({ length: LIST_LEVELS }, (_, level) => {
    const marker = format === 'bullet' ? '•' : `%${level + 1}.`;
    return xml`<w:lvl w:ilvl="${level}">${value('start', start)}${value('numFmt', format)}${value('lvlText', marker)}${value('lvlJc', 'left')}<w:pPr><w:ind w:left="${LIST_INDENT * (level + 1)}" w:hanging="${LIST_INDENT}"/></w:pPr></w:lvl>`;
  });
  return xml`${levels}`;
}

const field = (name: string) => xml`<w:fldSimple w:instr=" ${name} ">${run('1')}</w:fldSimple>`;

/** Gathers the links, lists and images that a document's body refers to, and packs them with it. */
export class WordPackage {
  private readonly relations: Xml[] = [];
  private readonly lists = [listDefinition('bullet', 1)];
  private readonly media: Record<string, Uint8Array> = {};

  constructor(readonly look: WordLook) {}

  link(href: string | undefined, runs: HtmlPart): HtmlPart {
    if (!href) return runs;
    // Word offers to repair a file whose address has a space or a brace in it.
    const target = href.replace(/[ "<>\\^`{|}]/g, encodeURIComponent);
    return xml`<w:hyperlink r:id="${this.relate('hyperlink', target)}">${runs}</w:hyperlink>`;
  }

  /** Gives a list's `numId`. A numbered one gets its own, so that it counts from its start. */
  list(list: List): number {
    if (list.type === 'bulletList') return BULLETS;
    const { type, start } = list.attrs;
    return this.lists.push(listDefinition(type ? NUMBER_FORMATS[type] : 'decimal', start));
  }

  image(bytes: Uint8Array, format: 'jpg' | 'png'): { id: string; number: number } {
    const number = Object.keys(this.media).length + 1;
    const target = `media/image${number}.${format}`;
    this.media[`word/${target}`] = bytes;
    return { id: this.relate('image', target), number };
  }

  /** The pages after the first carry `runningName` and their number. */
  pack(body: HtmlPart, title: string, runningName: string): Uint8Array {
    const { look, lists } = this;
    const { width, height } = sheetOf(look);
    const { top, right, bottom, left } = look.margins;
    const section = xml`<w:sectPr><w:footerReference w:type="default" r:id="footer"/><w:pgSz w:w="${width}" w:h="${height}"/><w:pgMar w:top="${twips(top)}" w:right="${twips(right)}" w:bottom="${twips(bottom)}" w:left="${twips(left)}" w:header="360" w:footer="360" w:gutter="0"/><w:titlePg/></w:sectPr>`;
    const folio = [run(`${runningName}\t`), field('PAGE'), run(' / '), field('NUMPAGES')];
    const definitions = lists.map(
      (levels, id) => xml`<w:abstractNum w:abstractNumId="${id}">${levels}</w:abstractNum>`,
    );
    const numbers = lists.map(
      (_, id) => xml`<w:num w:numId="${id + 1}">${value('abstractNumId', id)}</w:num>`,
    );
    const parts = {
      styles: xml`<w:styles ${NAMESPACES}>${stylesXml(look)}</w:styles>`,
      numbering: xml`<w:numbering ${NAMESPACES}>${definitions}${numbers}</w:numbering>`,
      footer: xml`<w:ftr ${NAMESPACES}>${paragraph(folio, { style: 'Footer' })}</w:ftr>`,
      settings: xml`<w:settings ${NAMESPACES}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`,
    };
    const names = Object.keys(parts);
    const typeOf = (path: string, type: string) =>
      xml`<Override PartName="${path}" ContentType="${type}+xml"/>`;
    const types = [
      xml`<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Default Extension="jpg" ContentType="image/jpeg"/><Default Extension="png" ContentType="image/png"/>`,
      typeOf('/word/document.xml', `${DOCX_TYPE}.main`),
      typeOf('/docProps/core.xml', 'application/vnd.openxmlformats-package.core-properties'),
      names.map(name => typeOf(`/word/${name}.xml`, `${WORD_TYPE}.${name}`)),
    ];
    const core = `${SCHEMAS}/package/2006/relationships/metadata/core-properties`;
    return zipSync({
      '[Content_Types].xml': part(
        xml`<Types xmlns="${SCHEMAS}/package/2006/content-types">${types}</Types>`,
      ),
      '_rels/.rels': relationships([
        relationship('document', `${RELATION}/officeDocument`, 'word/document.xml'),
        relationship('core', core, 'docProps/core.xml'),
      ]),
      'word/document.xml': part(
        xml`<w:document ${NAMESPACES}><w:body>${body}${section}</w:body></w:document>`,
      ),
      'word/_rels/document.xml.rels': relationships([
        names.map(name => relationship(name, `${RELATION}/${name}`, `${name}.xml`)),
        this.relations,
      ]),
      'docProps/core.xml': part(
        xml`<cp:coreProperties xmlns:cp="${SCHEMAS}/package/2006/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${title}</dc:title><dc:language>${localeOf(look)}</dc:language></cp:coreProperties>`,
      ),
      ...Object.fromEntries(
        Object.entries(parts).map(([name, content]) => [`word/${name}.xml`, part(content)]),
      ),
      ...this.media,
    });
  }

  private relate(type: 'hyperlink' | 'image', target: string): string {
    const id = `rId${this.relations.length + 1}`;
    this.relations.push(relationship(id, `${RELATION}/${type}`, target, type === 'hyperlink'));
    return id;
  }
}
