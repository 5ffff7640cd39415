import { richTextOf } from '../richText/richText';
import { parseTemplateFile, templateFileText } from './templateFile';

const template = {
  name: 'Miete',
  category: 'Flat',
  language: 'de',
  layout: 'din5008',
  body: richTextOf('Grüße {{name}}'),
};
const file = (changes, envelope?) =>
  Buffer.from(
    JSON.stringify({
      format: 'letter-template',
      version: 1,
      template: { ...template, ...changes },
      ...envelope,
    }),
  );

test('a file carries the template and nothing about the device', () => {
  const own = {
    id: 'id',
    writer: 'phone',
    sourcePdfName: 'private.pdf',
    favourite: true,
    signatureUri: 'data:,',
    footer: ['IBAN DE02'],
    later: 1,
  };
  const text = templateFileText({ ...template, ...own }, []);
  expect(JSON.parse(text).template).toEqual(template);
  const ticked = templateFileText({ ...template, ...own }, ['footer']);
  expect(parseTemplateFile(Buffer.from(ticked))).toEqual({ ...template, footer: own.footer });
  expect(parseTemplateFile(Buffer.from(`\ufeff${text}\r\n`))).toEqual(template);
});

test('a file cannot make itself the default or take a stored template’s place', () => {
  expect(parseTemplateFile(file({ id: 'mine', defaultSince: '2030-01-01T00:00:00Z' }))).toEqual(
    template,
  );
});

test.each([
  [Buffer.from('[]'), { key: 'error.templateNotTemplate' }],
  [file({}, { format: 'app-backup' }), { key: 'error.templateIsBackup' }],
  [file({}, { version: 2 }), { key: 'error.templateNewer' }],
  [file({}, { template: null }), { values: { field: 'template' } }],
  [file({ name: ' ' }), { values: { field: 'name' } }],
  [file({ body: undefined }), { values: { field: 'body' } }],
  [file({ body: { type: 'doc', content: [1] } }), { values: { field: 'body' } }],
  [file({ logoUri: 'logo.png' }), { values: { field: 'logoUri' } }],
  [file({ signatureUri: 'data:image/png;base64,AAAA' }), { key: 'error.imageUnreadable' }],
])('a faulty file is refused with its cause (%#)', (bytes, refusal) => {
  expect(() => parseTemplateFile(bytes)).toThrow(expect.objectContaining(refusal));
});
