import type { NewEntry } from '../../../../domain/resume/content';
import { splitWhere } from '../../../../utils/collections';
import { asLine, found, richTextOfLines, textOf, type Found } from '../found';
import { bare, isProse, slice, split, styleOf, type Line } from '../lines/phrase';
import { looksLikeName } from '../personal/name';
import { EMAIL, phoneIn } from '../vocabulary/contacts';
import { personalLabel } from '../vocabulary/labels';
import { namesRole } from '../vocabulary/work';

const SEPARATOR = /[\t|•·]|\s[–—-]\s|,\s/g;

function referenceOf(lines: Line[]): Found {
  const values: Partial<NewEntry> = {};
  const rest: Line[] = [];
  for (const line of lines) {
    for (const part of isProse(line.text) ? [] : split(line, SEPARATOR)) {
      const text = textOf(bare(slice(part, personalLabel(part.text)?.length ?? 0)));
      const phone = phoneIn(text);
      if (!values.email && EMAIL.exec(text)?.[0] === text) values.email = text;
      else if (!values.phone && phone && phone.to - phone.from === text.length) values.phone = text;
      else if (!values.title) values.title = textOf(part);
      else if (!values.role && namesRole(part.text)) values.role = textOf(part);
      else if (!values.organisation && !rest[0] && !/[@\d]/.test(text))
        values.organisation = textOf(part);
      else rest.push(asLine(part));
    }
    if (isProse(line.text)) rest.push(line);
  }
  return found('reference', { ...values, description: richTextOfLines(rest) });
}

/** Each starts with a name that is set like the first, after the contacts or the white space that ends the last. */
export function readReferences(lines: Line[]): Found[] {
  return splitWhere(lines, (line, above, [first]) => {
    const [name] = split(line, SEPARATOR);
    if (!name || !looksLikeName(name.text) || styleOf(line) !== styleOf(first)) return false;
    return (
      styleOf(above) !== styleOf(first) ||
      line.gap > 0.6 ||
      line.depth > 0 ||
      EMAIL.test(above.text) ||
      !!phoneIn(above.text)
    );
  }).map(referenceOf);
}
