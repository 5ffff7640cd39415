import { strToU8, zipSync } from 'fflate';

const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const relations = (list: string[][]) =>
  `<Relationships>${list
    .map(
      ([id, type, target]) =>
        `<Relationship Id="${id}" Type="${TYPES}/${type}" Target="${target}"${
          type === 'hyperlink' ? ' TargetMode="External"' : ''
        }/>`,
    )
    .join('')}</Relationships>`;

export const zipOf = (files: Record<string, string | Uint8Array>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );

export const run = (text: string, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;

/** Content that is not XML becomes one plain run. */
export const paragraph = (content: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${/^<|^$/.test(content) ? content : run(content)}</w:p>`;

/** A Word file. Each of `parts` is related under its own name: `styles`, `header`, `image`, `hyperlink`. */
export function wordFile(body: string, parts: Record<string, string | Uint8Array> = {}) {
  const { hyperlink, ...files } = parts;
  const fileOf = (type: string) => (type === 'image' ? 'media/image1.png' : `${type}.xml`);
  return zipOf({
    '_rels/.rels': relations([['main', 'officeDocument', 'word/document.xml']]),
    'word/document.xml': `<w:document><w:body>${body}</w:body></w:document>`,
    'word/_rels/document.xml.rels': relations([
      ...Object.keys(files).map(type => [type, type, fileOf(type)]),
      ...(hyperlink ? [['hyperlink', 'hyperlink', String(hyperlink)]] : []),
    ]),
    ...Object.fromEntries(
      Object.entries(files).map(([type, content]) => [
        `word/${fileOf(type)}`,
        typeof content === 'string' ? `<w:root>${content}</w:root>` : content,
      ]),
    ),
  });
}
