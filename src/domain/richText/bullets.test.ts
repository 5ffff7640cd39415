import { readMarkdown } from '../../documents/jsonResume/readMarkdown';
import { doc, outline } from '../../testing/richText';
import { withTypedLists } from './pastedText';
import { markerIn } from '../../importers/pdf/text/markers';
import { splitList } from '../resume/typedList';

/** The line as a paste, a JSON Resume file and the skills box read it. */
const readings = line => [
  outline(doc(...withTypedLists(doc(line).content))),
  outline(doc(...readMarkdown(line))),
  splitList(line).join(),
];

test.each(['• Go', '・Go', '➢ Go', '✓ Go', '\uf0b7 Go'])('%s is an item everywhere', line => {
  expect(readings(line)).toEqual(['ul(li(p(Go)))', 'ul(li(p(Go)))', 'Go']);
  expect(markerIn(line)?.length).toBe(1);
});

test.each(['○○株式会社', '●●様', '・・・以上'])('%s keeps its first sign everywhere', line => {
  expect(readings(line)).toEqual([`p(${line})`, `p(${line})`, line]);
  expect(markerIn(line)).toBeUndefined();
});
