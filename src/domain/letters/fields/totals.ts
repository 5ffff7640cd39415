import Big from 'big.js';

export interface Line {
  quantity: Big;
  price: Big;
  /** In per cent. */
  rate?: Big;
}

export const amountOf = ({ quantity, price }: Line, decimals: number) =>
  quantity.times(price).round(decimals, Big.roundHalfUp);

const sum = (values: Big[]) => values.reduce((total, value) => total.plus(value), new Big(0));

/**
 * Each line is rounded to the currency's decimals, and tax once for each rate, on the sum of its
 * lines; halves go away from zero. So every printed figure follows from other printed figures.
 */
export function totalsOf(lines: readonly Line[], decimals: number) {
  const byRate = new Map<string, Big[]>();
  for (const line of lines) {
    const key = line.rate?.toFixed();
    if (key && !byRate.has(key)) byRate.set(key, []);
    if (key) byRate.get(key)?.push(amountOf(line, decimals));
  }
  const taxes = [...byRate]
    .map(([key, amounts]) => {
      const [rate, taxed] = [new Big(key), sum(amounts)];
      return { rate, taxed, tax: taxed.times(rate).times('0.01').round(decimals, Big.roundHalfUp) };
    })
    .sort((a, b) => b.rate.cmp(a.rate));
  const subtotal = sum(lines.map(line => amountOf(line, decimals)));
  return { subtotal, taxes, total: subtotal.plus(sum(taxes.map(({ tax }) => tax))) };
}
