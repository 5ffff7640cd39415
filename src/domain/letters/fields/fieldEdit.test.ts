import { doc, p } from '../../../testing/richText';
import { fieldNode, fieldOf } from './field';
import { editProblems, startEdit, withEdit } from './fieldEdit';
import { nodesOfType } from './tree';

const WHO = { name: 'who', kind: 'choice', options: ['she', 'he', 'they'], fallback: 'they' };
const place = wordings => fieldNode({ ...WHO, wordings });
const fieldsOf = body => nodesOfType(body, 'field').map(fieldOf);

test('every place keeps its wordings when options are removed, renamed and added', () => {
  const body = doc(p(place(['her', 'him', 'them']), place(['her', 'his', 'their']), place()));
  const original = fieldsOf(body)[1];
  const edit = startEdit(original);
  const [, he, they] = edit.options;
  const options = [he, { ...they, name: 'several' }, { name: 'it', wording: 'its' }, { name: ' ' }];
  const edited = fieldsOf(withEdit(body, original, { ...edit, options }, 1));
  expect(edited.map(({ wordings }) => wordings)).toEqual([
    ['him', 'them', 'it'],
    ['his', 'their', 'its'],
    undefined,
  ]);
  expect(edited[2]).toEqual({ ...WHO, options: ['he', 'several', 'it'], fallback: 'several' });
});

test('one field’s currency is that of all, and another kind drops what it does not use', () => {
  const fee = { name: 'fee', kind: 'money', currency: 'EUR' };
  const body = doc(p(fieldNode(fee), place(['a', 'b', 'c'])));
  const edit = startEdit({ ...WHO, kind: 'money', currency: 'CHF', fallback: undefined });
  expect(fieldsOf(withEdit(body, { name: 'who' }, edit))).toEqual([
    { ...fee, currency: 'CHF' },
    { name: 'who', kind: 'money', currency: 'CHF' },
  ]);
});

test('options must differ, and days be a whole number', () => {
  expect(editProblems(startEdit({ ...WHO, options: ['He', 'he '] })).options).toBeDefined();
  expect(
    editProblems({ ...startEdit({ name: 'd', kind: 'date' }), days: '1.5' }).days,
  ).toBeDefined();
});
