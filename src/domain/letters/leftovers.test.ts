import { leftoversIn } from './leftovers';

const FIELDS = [
  { name: 'person', kind: 'text' },
  { name: 'example', kind: 'lines' },
  { name: 'greeting', kind: 'greeting' },
  { name: 'sender_name', kind: 'text' },
];

function leftovers(earlier, changes) {
  const [before, now] = [earlier, { ...earlier, ...changes }].map(
    answers => new Map(Object.entries(answers)),
  );
  return leftoversIn(FIELDS, before, now, 'en').map(({ field, word }) => [field.name, word]);
}

const MIA = { person: 'Mia Chen', example: 'Mia’s telescope won.', sender_name: 'Tom Chen' };

test('a kept answer that names the person who was replaced is pointed out', () => {
  expect(leftovers(MIA, { person: 'Leo Park' })).toEqual([['example', 'Mia']]);
  expect(leftovers({ person: 'Jo Lee', greeting: 'Lee' }, { person: 'Bo Ray' })).toEqual([
    ['greeting', 'Lee'],
  ]);
  const yamada = { person: '山田 花子', example: '山田さんは優秀です。' };
  expect(leftovers(yamada, { person: '佐藤 健' })).toEqual([['example', '山田']]);
});

test('names that stay, rewritten answers, parts of words and the sender are not', () => {
  expect(leftovers(MIA, {})).toEqual([]);
  expect(leftovers(MIA, { person: 'Mia Park' })).toEqual([]);
  expect(leftovers(MIA, { person: 'Leo Park', example: 'Leo helped Mia.' })).toEqual([]);
  expect(leftovers({ ...MIA, example: 'In Miami.' }, { person: 'Leo Park' })).toEqual([]);
});
