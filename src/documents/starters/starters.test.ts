import { brokenPlaceholders, fieldProblems, listFields } from '../../domain/letters/fields';
import { LANGUAGES } from '../../domain/language';
import { plainText } from '../../domain/richText/richText';
import { loadStarter } from './loadStarter';
import { STARTERS } from './starter';

test.each(LANGUAGES.flatMap(language => STARTERS.map(starter => [language, starter])))(
  'the %s starter %s has labelled, distinct fields and none of its notation left',
  async (language, starter) => {
    const { body } = await loadStarter(starter, language);
    const fields = listFields(body);
    expect(fields.map(({ name }) => name)).toEqual(expect.arrayContaining(['date', 'sender_name']));
    for (const field of fields) {
      expect(field.label).not.toMatch(/undefined/);
      expect(
        fieldProblems({ ...field, name: `${field.name}_x` }, { name: field.name }, fields),
      ).toEqual({});
    }
    expect(brokenPlaceholders(body)).toEqual([]);
    expect(plainText(body)).not.toMatch(/[@*|=]/);
  },
);
