import { isObject } from '../../documents/jsonResume/parts';
import { CEFR_LEVELS, LANGUAGE_LEVELS, SKILL_LEVELS } from '../../domain/records/entry';
import type { NewEntry } from '../../domain/resume/content';
import { joined } from '../../domain/text';
import {
  employmentTypeOf,
  fluencyOf,
  isEmploymentWord,
  skillLevelOf,
  type Fluency,
} from './levels';
import type { Source } from './source';

/** What our export noted beside the person's own word, while the two still agree. */
function readOwnLevel(source: Source, text: string): Fluency | undefined {
  const noted = source.peek('ownLevel');
  if (!isObject(noted) || typeof noted.text !== 'string' || !text.startsWith(noted.text))
    return undefined;
  const cefr = CEFR_LEVELS.find(level => level === noted.cefr);
  if (text.slice(noted.text.length).replace(/^[,、\s]+/, '') !== (cefr ?? '')) return undefined;
  source.take('ownLevel');
  const level = [...LANGUAGE_LEVELS, ...SKILL_LEVELS].find(value => value === noted.level);
  return { levelText: noted.text, level, cefr };
}

export function readSkillLevel(source: Source): Fluency {
  const text = source.text('level');
  if (!text) return {};
  const level = skillLevelOf(text);
  const own = readOwnLevel(source, text) ?? { level, levelText: text };
  // A bare number or a row of stars says nothing without its scale.
  if (!level || source.origin === 'own' || !/^([\d.]+|[★☆]+)$/.test(text)) return own;
  return source.guess(
    'word',
    text,
    { name: 'standardWord', values: { level, levelText: undefined } },
    { name: 'asWritten', values: own },
  );
}

export function readFluency(source: Source, test?: string, score?: string): Fluency {
  const whole = source.text('fluency', 'level') ?? '';
  const named = joined([test, score], ' ');
  if (!named) return readOwnLevel(source, whole) ?? fluencyOf(whole);
  // Our export names the test in `fluency` too, for programs that know no other key.
  const text = whole.endsWith(named)
    ? whole.slice(0, -named.length).replace(/[,、]\s?$/, '')
    : whole;
  const fluency = readOwnLevel(source, text) ?? fluencyOf(text);
  return { ...(fluency.test ? { level: fluency.level, levelText: text } : fluency), test, score };
}

/** A type has no place for the person's own word, so as written it joins the position. */
export function readEmploymentType(source: Source, title?: string): NewEntry['employmentType'] {
  return source.parsed(['employmentType', 'type'], text => {
    const employmentType = employmentTypeOf(text);
    if (employmentType && !isEmploymentWord(text))
      source.guess(
        'word',
        text,
        { name: 'standardWord', values: { employmentType } },
        {
          name: 'asWritten',
          values: { employmentType: undefined, title: title ? `${title} (${text})` : text },
        },
      );
    return employmentType;
  });
}
