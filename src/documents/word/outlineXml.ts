import type { HtmlPart } from '../html';
import type { Closing } from '../resume/lebenslauf';
import type { Outline } from '../resume/outline';
import type { Piece } from '../resume/pieces';
import type { Listing, OutlineItem, Post } from '../resume/sectionOutline';
import { bracketed, WORDING } from '../resume/wording';
import { pictureXml, type Frame } from './pictureXml';
import { richTextXml } from './richTextXml';
import type { WordPackage } from './WordPackage';
import { line, paragraph, run, twips, xml, type RunLook, type Xml } from './xml';

const DETAIL: RunLook = { style: 'Detail', bold: false };
const SIGNATURE_HEIGHT = 52;
const LABEL_EMS = 13;
const BELOW_PHOTO = xml`<w:r><w:br w:type="textWrapping" w:clear="all"/></w:r>`;

const between = (items: HtmlPart[], separator: Xml) =>
  items.map((item, index) => [index > 0 && separator, item]);

function pieces(file: WordPackage, list: Piece[], look: RunLook = {}): HtmlPart[] {
  const each = list.map(({ label = '', stretches, ...whole }) => [
    run(label, look),
    (stretches ?? [whole]).map(({ text, href }) =>
      file.link(href, run(text, href ? { style: 'Hyperlink', ...look } : look)),
    ),
  ]);
  return between(each, run(' · ', look));
}

const aside = (file: WordPackage, list: Piece[]) =>
  list.length > 0 && [run(' · ', DETAIL), pieces(file, list, DETAIL)];

function postXml(file: WordPackage, post: Post, isRole: boolean): HtmlPart {
  const { title, context, description, closing, newPage } = post;
  const dates = post.dates + post.datesNote;
  const rest = [richTextXml(file, description), line(pieces(file, closing, DETAIL))];
  const keep = !!xml`${rest}`.markup;
  const below = !isRole && line(pieces(file, context, DETAIL), { keep });
  const head = [
    pieces(file, title),
    isRole && aside(file, context),
    run(dates && `\t${dates}`, { style: 'Dates', bold: false }),
  ];
  const style = isRole ? 'Heading3' : 'Heading2';
  return [line(head, { style, keep: keep || !!below, newPage }), below, rest];
}

/** `tabled` starts the value in a column of its own, as a Lebenslauf's personal data do. */
function listingXml(
  file: WordPackage,
  { label, note, items, descriptions }: Listing,
  tabled: boolean,
): HtmlPart {
  const words = WORDING[file.look.language];
  const column = twips(file.look.size * LABEL_EMS);
  const remark = (text: string) => run(bracketed(text, words), DETAIL);
  const names = items
    .filter(item => item.name || item.note)
    .map(item => [
      file.link(item.href, run(item.name, item.href ? { style: 'Hyperlink' } : {})),
      remark(item.note),
    ]);
  return [
    line(
      [
        label && [run(label, { style: 'Strong' }), remark(note), run(words.colon)],
        tabled && run('\t'),
        between(names, run(words.comma)),
      ],
      { more: tabled && xml`<w:ind w:left="${column}" w:hanging="${column}"/>` },
    ),
    descriptions.map(text => richTextXml(file, text)),
  ];
}

function itemXml(file: WordPackage, item: OutlineItem, tabled: boolean): HtmlPart {
  switch (item.shape) {
    case 'text':
      return richTextXml(file, item.text);
    case 'listing':
      return listingXml(file, item, tabled);
    case 'post':
      return postXml(file, item, false);
    case 'employer':
      return [
        paragraph([pieces(file, [item.name]), aside(file, item.context)], {
          style: 'Heading2',
          keep: true,
          newPage: item.newPage,
        }),
        item.roles.map(role => postXml(file, role, true)),
      ];
  }
}

/** The photo is anchored in the first line, and the sections start below it. */
function headerXml(file: WordPackage, outline: Outline, photo?: Xml): HtmlPart {
  const { title, nameReading, name, headline, contacts, facts } = outline;
  const lines: [string, HtmlPart][] = [
    ['Subtitle', run(title)],
    ['Contact', run(nameReading, DETAIL)],
    ['Title', run(name)],
    ['Subtitle', run(headline)],
    ['Contact', pieces(file, contacts)],
    ['Contact', pieces(file, facts)],
  ];
  const filled = lines.filter(([, content]) => xml`${content}`.markup);
  if (photo && filled.length === 0) return paragraph([photo, BELOW_PHOTO]);
  return filled.map(([style, content], index) =>
    paragraph(
      [index === 0 && photo, content, photo && index === filled.length - 1 && BELOW_PHOTO],
      {
        style,
      },
    ),
  );
}

function closingXml(file: WordPackage, { line: placeAndDate, signature, name }: Closing): HtmlPart {
  const drawn = signature && pictureXml(file, signature, { height: SIGNATURE_HEIGHT });
  const above = (pixels: number) => xml`<w:spacing w:before="${twips(pixels)}"/>`;
  return [
    paragraph(run(placeAndDate), { keep: true, more: above(SIGNATURE_HEIGHT / 2) }),
    drawn && paragraph(drawn, { keep: true }),
    // Without a drawn signature, there is room for one by hand.
    line(run(name), { more: !drawn && above(SIGNATURE_HEIGHT) }),
  ];
}

/** An outline in one column, as hiring software reads it best. */
export function outlineXml(file: WordPackage, outline: Outline, frame: Frame): HtmlPart {
  const photo = outline.photo
    ? pictureXml(file, outline.photo, { ...frame, floats: true })
    : undefined;
  return [
    headerXml(file, outline, photo),
    outline.sections.map(({ id, heading, newPage, items }) => [
      paragraph(run(heading), { style: 'Heading1', keep: true, newPage }),
      items.map(item => itemXml(file, item, id === 'personal')),
    ]),
    outline.closing && closingXml(file, outline.closing),
  ];
}
