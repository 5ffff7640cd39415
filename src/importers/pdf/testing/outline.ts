const WRAPS = { bold: '*', italic: '/', underline: '_' };

const inline = node =>
  node.type === 'hardBreak'
    ? ' ⏎ '
    : (node.marks ?? []).reduce(
        (text, { type, attrs }) =>
          type === 'link'
            ? `[${text}](${attrs.href})`
            : `${WRAPS[type] ?? ''}${text}${WRAPS[type] ?? ''}`,
        node.text ?? `<${node.attrs.name}>`,
      );

const cell = ({ attrs: { colspan, rowspan }, content }) =>
  (colspan * rowspan > 1 ? `${colspan}×${rowspan} ` : '') + content.flatMap(outline).join(' ¶ ');

/** A tree as lines that read like Markdown, without its empty paragraphs. */
export function outline(node): string[] {
  const { type, attrs = {}, content = [] } = node;
  if (type === 'doc') return content.flatMap(outline);
  if (type === 'table') return content.map(row => `| ${row.content.map(cell).join(' | ')} |`);
  if (type.endsWith('List')) {
    return content.flatMap((item, index) => {
      const marker = type === 'bulletList' ? '-' : `${attrs.type ?? ''}${attrs.start + index}.`;
      return item.content.flatMap(outline).map((line, at) => `${at ? ' ' : marker} ${line}`);
    });
  }
  if (type !== 'paragraph' && type !== 'heading') return [`(${type}${attrs.page ?? ''})`];
  const level = attrs.level ? `${'#'.repeat(attrs.level)} ` : '';
  const align = { center: '^ ', right: '> ' }[attrs.textAlign] ?? '';
  return content.length > 0 ? [level + align + content.map(inline).join('')] : [];
}
