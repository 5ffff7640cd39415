import fc from 'fast-check';
import '../testing/seed';
import { asStored } from './asStored';

test('a value equals what storing it would give back', () => {
  const value = fc.anything({
    values: [fc.string(), fc.integer(), fc.boolean(), fc.constantFrom(null, undefined)],
  });
  fc.assert(
    fc.property(value, field => {
      const record = { field };
      expect(asStored(record)).toStrictEqual(JSON.parse(JSON.stringify(record)));
    }),
  );
});

test('a part that needs no change is not copied', () => {
  const body = { type: 'doc', content: [{ type: 'paragraph' }] };
  expect(asStored({ body, logoUri: undefined }).body).toBe(body);
});
