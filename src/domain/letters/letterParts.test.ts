import { doc, outline, p } from '../../testing/richText';
import { plainTextBlocks } from '../richText/pastedText';
import { plainText, richTextOf } from '../richText/richText';
import { missingParts, recogniseParts, withEnding } from './letterParts';

const partsOf = body =>
  Object.fromEntries(
    [...recogniseParts(body).parts].map(([role, lines]) => [role, lines.join('/')]),
  );

const GERMAN =
  'Anna Weber\nLindenallee 5\n10115 Berlin\nanna@example.com\n\nNord GmbH\nHafenweg 4\n20457 Hamburg\n\nBerlin, 5. Januar 2027\n\nKündigung\n\nSehr geehrte Damen und Herren,\n\nich kündige.\n\nMit freundlichen Grüßen\nAnna Weber\n\nPS: Danke.';

test.each([
  ['typed line by line', richTextOf(GERMAN)],
  ['typed without empty lines', richTextOf(GERMAN.replaceAll('\n\n', '\n'))],
  ['pasted', doc(...plainTextBlocks(GERMAN))],
])('the parts of a German letter are recognised when %s, and no word changes', (_, body) => {
  expect(partsOf(body)).toEqual({
    sender: 'Anna Weber/Lindenallee 5/10115 Berlin/anna@example.com',
    recipient: 'Nord GmbH/Hafenweg 4/20457 Hamburg',
    date: 'Berlin, 5. Januar 2027',
    subject: 'Kündigung',
    closing: 'Mit freundlichen Grüßen',
    signature: 'Anna Weber',
  });
  const marked = recogniseParts(body).body;
  expect(plainText(marked)).toBe(plainText(body));
  expect(partsOf(marked)).toEqual({});
});

test('a Japanese letter has its honoured recipient before its sender', () => {
  const text = '2027年1月5日\n株式会社青山\n高田様\n東京都港区1-2\n山田太郎\n拝啓 時下。\n敬具\n記';
  expect(partsOf(richTextOf(text))).toEqual({
    date: '2027年1月5日',
    recipient: '株式会社青山/高田様',
    sender: '東京都港区1-2/山田太郎',
    closing: '敬具',
  });
});

test('a signature finds the closing above a postscript, and what is not found is named', () => {
  const body = doc('Dear Bo,', p('Best regards,', { type: 'hardBreak' }, 'Ann'), 'PS: Soon.');
  expect(outline(doc(...withEnding(body.content)))).toBe(
    'p(Dear Bo,) p.closing(Best regards,) p.signature(Ann) p(PS: Soon.)',
  );
  const page = { layout: 'japanese', signatureUri: 'a.png' };
  expect(missingParts({ ...page, body })).toEqual({ recipient: true, closing: false });
  expect(missingParts({ ...page, layout: 'plain', body: doc('Best of luck to you.') })).toEqual({
    recipient: false,
    closing: true,
  });
});
