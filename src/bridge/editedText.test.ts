import { bullets, doc, p } from '../testing/richText';
import { EditedText } from './editedText';

function opened(value) {
  const passed = [];
  const text = new EditedText(value, changed => passed.push(changed));
  const { revision } = text.start();
  let count = 0;
  const type = block =>
    text.take({ revision, count: ++count, patch: { path: [], from: 0, content: [block] } });
  const edit = block => {
    type(block);
    return passed.pop();
  };
  return { text, type, edit };
}

test('a late echo, or a copy of one, is not sent back', () => {
  const { text, edit } = opened(doc('a'));
  const [first, second] = [edit(p('ab')), edit(p('abc'))];
  expect(text.offer(JSON.parse(JSON.stringify(first)))).toBeUndefined();
  expect(text.offer(second)).toBeUndefined();
});

test('an earlier value that a screen restores is an outside change', () => {
  const { text, edit } = opened(doc('a'));
  const first = edit(p('ab'));
  text.offer(first);
  text.offer(edit(p('abc')));
  expect(text.offer(first)).toEqual({ doc: first, revision: 2, seen: 2 });
  expect(edit(p('crossed'))).toBeUndefined();
});

test('a screen that stores nothing for a blank text does not remove an empty bullet', () => {
  const { text, edit } = opened(doc('a'));
  edit(bullets(''));
  expect(text.offer(undefined)).toBeUndefined();
});

test('a page that starts again gets the last edit, even before the screen has', () => {
  const { text, type } = opened(doc('a'));
  type(p('ab'));
  expect(text.start()).toMatchObject({ doc: doc('ab'), seen: 0 });
});

test('an outside change builds on the last key, also when the screen skipped the keys before it', () => {
  const { text, type } = opened(doc('a'));
  type(p('ab'));
  expect(type(p('abc'))).toBe(2);
  expect(text.offer(doc('new', 'abc'))).toEqual({ doc: doc('new', 'abc'), revision: 2, seen: 2 });
  expect(type(p('crossed'))).toBe(2);
});
