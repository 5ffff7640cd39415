import Big from 'big.js';
import fc from 'fast-check';
import { LANGUAGES } from '../../language';
import { minorDigits, moneyIn, moneyText, percentIn, quantityIn } from './numbers';
import { totalsOf } from './totals';

test.each([
  ['47.50', 'de', '47.5'],
  ['47,5', 'en', '47.5'],
  ['1.234', 'de', '1234'],
  ['1.234', 'en', '1.234'],
  ['1,234', 'en', '1234'],
  ['0,125', 'en', '0.125'],
  ['1.234,56 €', 'en', '1234.56'],
  ['EUR 1,234,567.8', 'de', '1234567.8'],
  ['1 234,56', 'fr', '1234.56'],
  ['1’234.50', 'de', '1234.5'],
  ['1,23,456', 'en', '123456'],
  ['60,- €', 'de', '60'],
  ['−€5', 'en', '-5'],
  ['€-5', 'en', '-5'],
  ['€.5', 'en', '0.5'],
  ['１２，０００', 'ja', '12000'],
])('%s in %s is %s', (text, language, value) => {
  expect(moneyIn(text, language, 'EUR').value.toFixed()).toBe(value);
});

test.each([
  '',
  'free',
  '$5',
  '1,2,3',
  '1.23.4',
  '5 6',
  '1e3',
  '5-',
  '(5)',
  '--5',
  '5k',
  '9'.repeat(16),
])('“%s” is no amount in euros', text => expect(moneyIn(text, 'en', 'EUR')).toBeUndefined());

test('a quantity may have a unit but not a clock time, and a rate lies between 0 and 100', () => {
  expect(quantityIn('2,5 Std.', 'de')).toMatchObject({ value: new Big(2.5), after: 'Std.' });
  expect(quantityIn('1:30', 'en')).toBeUndefined();
  expect(percentIn('5,5 %', 'fr').value.toFixed()).toBe('5.5');
  expect([percentIn('119', 'de'), percentIn('-1', 'de')]).toEqual([undefined, undefined]);
});

test.each([
  ['1234.5', 'de', 'EUR', '1.234,50 €'],
  ['1234.5', 'fr', 'EUR', '1 234,50 €'],
  ['1234.5', 'en', 'GBP', '£1,234.50'],
  ['1234.5', 'pt', 'BRL', 'R$ 1.234,50'],
  ['12000', 'ja', 'JPY', '￥12,000'],
  ['1,799', 'de', 'EUR', '1,799 €'],
  ['-0', 'en', 'USD', '$0.00'],
])('%s prints in %s and %s as %s', (text, language, currency, printed) => {
  const amount = moneyIn(text, language, currency);
  expect(moneyText(amount, language, currency).replaceAll('\u00a0', ' ')).toBe(printed);
});

const RUNS = { seed: 17, numRuns: 400 };
const scaled = (units, decimals) => new Big(String(units)).div(10 ** decimals);

test('printed money reads back as the same amount', () => {
  const amounts = fc.bigInt(-(10n ** 14n) + 1n, 10n ** 14n - 1n);
  const currencies = fc.constantFrom('EUR', 'CHF', 'BRL');
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LANGUAGES), currencies, (units, language, currency) => {
      const decimals = minorDigits(currency);
      const value = scaled(units, decimals);
      const text = moneyText({ value, decimals }, language, currency);
      expect(moneyIn(text, language, currency).value.toFixed()).toBe(value.toFixed());
    }),
    RUNS,
  );
});

describe('totals', () => {
  const lines = fc.array(
    fc.record({
      quantity: fc.bigInt(0n, 99_999n),
      price: fc.bigInt(-999_999n, 9_999_999n),
      rate: fc.constantFrom(undefined, 0n, 550n, 700n, 810n, 1900n),
    }),
    { maxLength: 30 },
  );
  const exact = ({ quantity, price, rate }) => ({
    quantity: scaled(quantity, 2),
    price: scaled(price, 3),
    rate: rate === undefined ? undefined : scaled(rate, 2),
  });
  const rounded = (units, by) =>
    units < 0n ? -rounded(-units, by) : (2n * units + by) / (2n * by);
  const sum = list => list.reduce((total, units) => total + units, 0n);

  test('agree with whole-number arithmetic, in any order of the lines', () => {
    fc.assert(
      fc.property(lines, fc.constantFrom(0, 2), (items, decimals) => {
        const net = list =>
          sum(list.map(item => rounded(item.quantity * item.price, 10n ** BigInt(5 - decimals))));
        const rates = [...new Set(items.flatMap(({ rate }) => rate ?? []))];
        const tax = rates.map(rate =>
          rounded(net(items.filter(item => item.rate === rate)) * rate, 10_000n),
        );
        for (const order of [items, [...items].reverse()]) {
          const { subtotal, taxes, total } = totalsOf(order.map(exact), decimals);
          expect(subtotal.eq(scaled(net(items), decimals))).toBe(true);
          expect(total.eq(scaled(net(items) + sum(tax), decimals))).toBe(true);
          expect(taxes).toHaveLength(rates.length);
        }
      }),
      RUNS,
    );
  });

  test('of a credit note cancel those of its invoice', () => {
    fc.assert(
      fc.property(lines, items => {
        const credit = items.map(item => ({ ...item, price: -item.price }));
        const [paid, back] = [items, credit].map(list => totalsOf(list.map(exact), 2).total);
        expect(paid.plus(back).eq(0)).toBe(true);
      }),
      RUNS,
    );
  });

  test('round a half up where binary numbers would not', () => {
    const line = { quantity: new Big(1), price: new Big('1.005') };
    expect(totalsOf([line], 2).total.toFixed()).toBe('1.01');
  });
});
