import fc from 'fast-check';
import '../../testing/seed';
import { diffBlocks, applyBlockDiff } from './blockDiff';

const request = (...parts) => ({
  interfaceLanguage: 'en',
  document: { title: 'T', parts: parts.map(blocks => ({ blocks })) },
});

test('the page rebuilds any request from the one before', () => {
  const parts = fc.array(fc.array(fc.constantFrom('a', 'b', 'c')), { maxLength: 2 });
  const requests = parts.map(list => request(...list));
  fc.assert(
    fc.property(fc.option(requests, { nil: undefined }), requests, (before, now) => {
      expect(applyBlockDiff(diffBlocks(now, before), before)).toEqual(now);
    }),
    { numRuns: 500 },
  );
});

test('only the changed block is sent', () => {
  expect(diffBlocks(request(['a', 'typed', 'c', 'd']), request(['a', 'b', 'c', 'd']))).toEqual({
    ...request(['typed']),
    kept: { head: 1, tail: 2 },
  });
});
