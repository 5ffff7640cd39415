import { readText } from './readText';

test('each line is a paragraph, and an empty line is space above the next', () => {
  expect(readText('\ufeff\r\nAda\r\n\r\n  - Nurse\t2020 \rWard').blocks).toEqual([
    { kind: 'paragraph', align: 'left', lines: [[{ text: 'Ada' }]] },
    { kind: 'paragraph', align: 'left', lines: [[{ text: '  - Nurse\t2020' }]], spaceAbove: 12 },
    { kind: 'paragraph', align: 'left', lines: [[{ text: 'Ward' }]] },
  ]);
});

test('Markdown gives headings, bold and links, and other signs stay', () => {
  const { blocks } = readText('## Work\n**Lead** at [Acme](https://example.com)\n#1 in C# * 2');
  expect(blocks).toMatchObject([
    { headingLevel: 2, lines: [[{ text: 'Work' }]] },
    {
      lines: [[{ text: 'Lead', bold: true }, { text: ' at ' }, { href: 'https://example.com' }]],
    },
    { lines: [[{ text: '#1 in C# * 2' }]] },
  ]);
});

test('text of more than twenty pages is refused', () => {
  expect(() => readText('word '.repeat(30_000))).toThrow('error.textTooLong');
});
