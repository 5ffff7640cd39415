import fc from 'fast-check';
import { byOrder, moved, newestFirst, ORDER_GAP, placed } from './order';

const ids = entries => entries.map(({ id }) => id);
const withOrders = orders =>
  orders.map((order, index) => ({ id: `e${index}`, order })).sort(byOrder);

function move(entries, from, to) {
  const wanted = moved(entries, from, to);
  const written = placed(wanted, to);
  const after = entries.map(entry => written.find(({ id }) => id === entry.id) ?? entry);
  return { wanted, written, after: after.sort(byOrder) };
}

test('after any moves the stored orders give the sequence that the user made', () => {
  const order = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.maxSafeInteger());
  fc.assert(
    fc.property(
      fc.array(order, { minLength: 1, maxLength: 8 }),
      fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40 }),
      (orders, moves) => {
        let entries = withOrders(orders);
        for (const [from, to] of moves) {
          const { wanted, after } = move(entries, from % entries.length, to % entries.length);
          expect(ids(after)).toEqual(ids(wanted));
          expect(after.every(entry => Number.isSafeInteger(entry.order))).toBe(true);
          entries = after;
        }
      },
    ),
    { numRuns: 500 },
  );
});

test('a move writes one entry while there is a gap, and makes new gaps when there is none', () => {
  let entries = withOrders([1, 2, 3, 4].map(place => place * ORDER_GAP));
  const writes = Array.from({ length: 12 }, () => {
    const { written, after } = move(entries, 3, 1);
    entries = after;
    return written.length;
  });
  expect(writes).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 3, 1]);
});

const sorted = (section, entries) =>
  ids(newestFirst(entries.map((entry, order) => ({ section, order, current: false, ...entry }))));

test('sorting puts current entries first and undated ones last', () => {
  expect(
    sorted('experience', [
      { id: '2015', startDate: '2015', endDate: '2017' },
      { id: 'current', startDate: '2020', current: true },
      { id: 'undated' },
      { id: '2018', startDate: '2018', endDate: '2019' },
      { id: 'newer current', startDate: '2024-05', endDate: '2001', current: true },
      { id: 'end only', endDate: '2019-06' },
      { id: 'also undated' },
    ]),
  ).toEqual(['newer current', 'current', 'end only', '2018', '2015', 'undated', 'also undated']);
});

test('certificates sort by issue, not by expiry', () => {
  expect(
    sorted('certification', [
      { id: 'old', startDate: '2019', endDate: '2039' },
      { id: 'new', startDate: '2024', endDate: '2025' },
    ]),
  ).toEqual(['new', 'old']);
});
