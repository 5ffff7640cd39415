import { mistakesIn } from './gaps';

const mistakes = value =>
  mistakesIn([{ name: 'when', kind: 'date' }], new Map([['when', value]]), 'en');

test.each(['Spring 2027', 'Ende März 2027', 'Q3 2027', '2027年春', 'winter 2026/2027'])(
  '%s may stand for a date',
  value => expect(mistakes(value)).toEqual([]),
);

test.each(['31/02/2027', '31 February 2027', '2027年2月31日', 'March 20277', '2027/2028'])(
  '%s is a mistaken date',
  value => expect(mistakes(value)).toMatchObject([{ reason: 'date' }]),
);
