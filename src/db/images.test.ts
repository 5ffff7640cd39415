import fc from 'fast-check';
import { imageOf } from '../domain/images/storedImage';
import { richTextOf } from '../domain/richText/richText';
import { UserError } from '../domain/userError';
import { memoryImages, testDatabase } from '../testing/testDatabase';
import { saveEdit } from './drafts';
import {
  imageDataUri,
  inlineImages,
  removeUnusedImages,
  storeImage,
  storeInlinedImages,
} from './images';

const bytes = text => Buffer.from(text, 'latin1');
const uri = (...parts) => `data:image/jpeg;base64,${bytes(parts.join('')).toString('base64')}`;
const segment = (marker, body) => `\xff${marker}\0${String.fromCharCode(body.length + 2)}${body}`;
const chunk = (type, body) => `\0\0\0${String.fromCharCode(body.length)}${type}${body}crc!`;
const stored = dataUri => Buffer.from(imageOf(dataUri).base64, 'base64').toString('latin1');

const scan = pixels => `${segment('\xda', 'scan')}${pixels}\xff\0\xff\xd1more\xff\xd9`;
const jpeg = pixels => uri('\xff\xd8', scan(pixels));
const exif = turn =>
  segment('\xe1', `Exif\0\0II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0${turn}\0\0\0GPS 52.5N`);
const tagged = turn =>
  uri(
    '\xff\xd8',
    exif(turn),
    segment('\xfe', 'GPS'),
    segment('\xe2', 'MPF\0GPS'),
    scan('a'),
    'GPS trailer',
  );

test('a JPEG loses its metadata and keeps only which way is up', () => {
  expect(imageOf(tagged('\x01'))).toEqual(imageOf(jpeg('a')));
  const turned = stored(tagged('\x06'));
  expect(turned).not.toContain('GPS');
  expect(turned).toContain('\x01\x12\0\x03\0\0\0\x01\0\x06');
  expect(stored(uri(turned))).toBe(turned);
});

test('a PNG loses its text and keeps its transparency', () => {
  const [start, end] = [
    `\x89PNG\r\n\x1a\n${chunk('IHDR', 'h')}${chunk('tRNS', 't')}`,
    chunk('IDAT', 'd') + chunk('IEND', ''),
  ];
  expect(stored(uri(start, chunk('eXIf', 'GPS'), chunk('tEXt', 'Author'), end))).toBe(start + end);
});

test('a cut or foreign file is refused', () => {
  const whole = Buffer.from(jpeg('a').split(',')[1], 'base64').toString('latin1');
  for (let length = 0; length < whole.length; length++)
    expect(() => imageOf(uri(whole.slice(0, length)))).toThrow(UserError);
  fc.assert(fc.property(fc.string(), text => void expect(() => imageOf(text)).toThrow(UserError)));
});

test('images leave and come back under the same name, and a missing file is left out', async () => {
  const database = await testDatabase();
  const photoUri = await storeImage(database, jpeg('a'));
  const inlined = await inlineImages(database, 'resumes', { photoUri });
  expect(inlined).toEqual({ photoUri: jpeg('a') });
  expect(await storeInlinedImages(await testDatabase(), 'resumes', inlined)).toEqual({ photoUri });
  expect(await inlineImages(await testDatabase(), 'resumes', { photoUri })).toEqual({});
});

test('an image goes only when no record, draft, open editor or Undo can use it', async () => {
  const images = memoryImages();
  const earlier = await testDatabase({ images });
  const [deleted, drafted, unused, justRemoved] = await Promise.all(
    ['a', 'b', 'c', 'e'].map(pixels => storeImage(earlier, jpeg(pixels))),
  );
  const database = await testDatabase({ images });
  const justPicked = await storeImage(database, jpeg('d'));
  await database.write(async change => {
    await change.save('letters', { id: 'l', body: richTextOf(''), logoUri: deleted });
    await change.remove('letters', 'l');
    await saveEdit(change, 'resumes', { value: { id: 'r', title: '', photoUri: drafted } });
  });
  await imageDataUri(database, justRemoved);
  expect(await images.list()).toContain(unused);
  await removeUnusedImages(database);
  expect(await images.list()).toEqual([deleted, drafted, justRemoved, justPicked]);
});
