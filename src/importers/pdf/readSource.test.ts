import { paragraphsIn, textOfRuns } from '../source';
import { lines, PROSE, sourceOf, text, wrap } from './testing/pages';

const textsIn = blocks => paragraphsIn(blocks).map(({ lines: all }) => all.map(textOfRuns).join());

it('gives each run its style, link, size and place', () => {
  const link = {
    links: [{ left: 90, right: 130, top: 190, bottom: 203, href: 'https://a.example/' }],
  };
  const { blocks } = sourceOf(
    [],
    [text(60, 200, 'Baker', { bold: true }), text(90, 200, 'Acme Ltd'), link],
  );
  expect(blocks.map(block => block.kind)).toEqual(['emptyPage', 'paragraph']);
  expect(blocks[1].lines[0].filter(run => run.text.trim())).toMatchObject([
    { text: 'Baker', bold: true, size: 10, position: { page: 2, left: 60, right: 85, top: 192 } },
    { text: 'Acme Ltd', href: 'https://a.example/', position: { left: 90, right: 130 } },
  ]);
});

it('keeps a sidebar, lists and running heads apart, as plain JSON', () => {
  const column = (x, last) => [...lines(x, 200, wrap(PROSE, 40)), ...lines(x, 280, last)];
  const head = text(60, 40, 'Ann Lee');
  const source = JSON.parse(
    JSON.stringify(
      sourceOf(
        [head, column(60, ['• Bread', '• Cakes']), column(320, ['The end.'])],
        [head, text(60, 200, 'More')],
      ),
    ),
  );
  expect(source.blocks.map(block => block.kind)).toEqual(['columns', 'pageBreak', 'paragraph']);
  const { columns } = source.blocks[0];
  expect(columns.map(textsIn)).toEqual([
    [PROSE, 'Bread', 'Cakes'],
    [PROSE, 'The end.'],
  ]);
  expect(columns[0][1].kind).toBe('list');
  expect(
    source.asides.map(({ reason, position, blocks }) => [
      reason,
      position.page,
      ...textsIn(blocks),
    ]),
  ).toEqual([
    ['head', 1, 'Ann Lee'],
    ['head', 2, 'Ann Lee'],
  ]);
});
