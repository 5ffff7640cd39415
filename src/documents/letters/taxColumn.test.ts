import { LANGUAGES } from '../../domain/language';
import { listFields } from '../../domain/letters/fields';
import { nodesOfType } from '../../domain/letters/fields/tree';
import { tableGrid } from '../../domain/richText/richTable';
import { plainText } from '../../domain/richText/richText';
import { loadStarter } from '../starters/loadStarter';
import { filledLetter, letterFiller, reopened } from './filledLetter';

const ITEMS = {
  '#items': '0,1,2',
  item_text: 'Design',
  item_price: '80',
  'item_text#1': 'A note',
  'item_text#2': 'Print',
  'item_price#2': '5',
};
const tableOf = ({ body }) => nodesOfType(body, 'table')[0];
const gridOf = letter => tableGrid(tableOf(letter).content);

describe.each(LANGUAGES)('the tax column of the %s invoice', language => {
  const spelling = { language, paper: 'a4' };
  const fill = (letter, values) =>
    filledLetter(reopened(letter, spelling), new Map(Object.entries(values)), spelling);
  const taxed = { ...ITEMS, 'item_taxRate#2': '10' };
  let template;
  beforeAll(async () => {
    template = await loadStarter('invoice', language);
  });

  test('prints only when an item has a rate, in the form and in a merge', () => {
    const untaxed = fill(template, ITEMS);
    expect(gridOf(untaxed)).toEqual({ widths: [225, 90, 110, 120], missing: [0, 0, 0, 0, 0, 0] });
    expect(gridOf(fill(template, taxed)).widths).toHaveLength(5);
    const body = letterFiller(template.body, spelling)(new Map(Object.entries(ITEMS)));
    expect(tableOf({ body })).toEqual(tableOf(untaxed));
  });

  test('comes back with a rate, also after the text around it was deleted', () => {
    const untaxed = fill(template, ITEMS);
    const edited = { ...untaxed, body: { type: 'doc', content: [tableOf(untaxed)] } };
    const wanted = fill(template, taxed);
    for (const letter of [untaxed, edited]) {
      const { template: again } = reopened(letter, spelling);
      expect(listFields(again).map(({ name }) => name)).toContain('item_taxRate');
      expect(gridOf(fill(letter, taxed))).toEqual(gridOf(wanted));
      expect(plainText(tableOf(fill(letter, taxed)))).toBe(plainText(tableOf(wanted)));
    }
  });
});
