import fc from 'fast-check';
import { newItems, splitList } from './typedList';

test.each([
  ['React, SQL, Go', ['React', 'SQL', 'Go']],
  ['React、SQL，Go；Rust;C\tR', ['React', 'SQL', 'Go', 'Rust', 'C', 'R']],
  ['• React\r\n- SQL\n\n・Go,', ['React', 'SQL', 'Go']],
  ['C++, C#, .NET, CI/CD, 要件定義・設計', ['C++', 'C#', '.NET', 'CI/CD', '要件定義・設計']],
  ['AWS (EC2, S3), 簿記（2級、3級）', ['AWS (EC2, S3)', '簿記（2級、3級）']],
  ['AWS (EC2, Go', ['AWS (EC2', 'Go']],
  [' , ;\n', []],
])('%j is split', (text, items) => {
  expect(splitList(text)).toEqual(items);
});

test('joined items are split back whole', () => {
  const item = fc.stringMatching(/^[\w+#.]+( [\w+#.]+)?( \(\w+, \w+\))?$/);
  fc.assert(
    fc.property(
      fc.array(item),
      fc.constantFrom(', ', '、', '，', ';', '\n'),
      (items, separator) => {
        expect(splitList(items.join(separator))).toEqual(items);
      },
    ),
  );
});

test('only new items are kept, once each', () => {
  expect(newItems(['sql', 'Go', 'ＧＯ', 'C#', 'C'], ['SQL'])).toEqual(['Go', 'C#', 'C']);
});
