import { union } from 'es-toolkit/array';
import { formatOf, SECTION_KEY } from '../../documents/jsonResume/formats';
import { isLevelPart } from '../../documents/jsonResume/parts';
import { WORDING } from '../../documents/resume/wording';
import { isSectionId, kindOf, SECTION_KINDS, type SectionKind } from '../../domain/records/entry';
import type { NewEntry } from '../../domain/resume/content';
import {
  hasField,
  saysSomething,
  SECTION_TABLE,
  type EntryField,
} from '../../domain/resume/sectionTable';
import type { PrintedChoices } from '../../domain/resume/sectionTable/spec';
import { fold, joined } from '../../domain/text';
import { readDate, readEnd, readFormatted, readPeriod, readProse } from './readFields';
import { readEmploymentType, readFluency, readSkillLevel } from './readLevels';
import type { Path, Source } from './source';

type Fields = Partial<NewEntry>;

/** A place is text, though some files give it in the parts of an address. */
const readPlace = (source: Source) =>
  source.object(
    'location',
    place =>
      joined(
        [place.text('city'), place.text('region'), place.text('country', 'countryCode')],
        ', ',
      ),
    'city',
  ) || undefined;

/** One text, which files may give as a list. */
function readNames(source: Source, keys: readonly string[]) {
  const names = keys.flatMap(key => source.texts(key));
  return joined(names, /[\u3040-\u9fff]/.test(names.join()) ? '、' : ', ') || undefined;
}

/** The choice that prints as this text in one of the languages. */
const choiceNamed = (choices: PrintedChoices, text: string) =>
  Object.values(WORDING)
    .flatMap(words => Object.entries(words[choices]))
    .find(([, word]) => fold(word) === fold(text))?.[0];

/** `read` holds the fields that come before this one. */
function readField(field: EntryField, source: Source, read: Fields): unknown {
  const { name, json: keys, printedAs } = field;
  if (name === 'location') return readPlace(source);
  if (name === 'employmentType') return readEmploymentType(source, read.title);
  if (name === 'role' || name === 'authors') return readNames(source, keys);
  if (name === 'startDate') return readDate(source, name, ...keys);
  if (name === 'endDate') return readEnd(source, read.startDate, ...keys);
  if (printedAs) return source.parsed([...keys], text => choiceNamed(printedAs, text));
  if (field.kind === 'rich')
    // A project's description comes before its summary, and highlights before courses.
    return readProse(
      source,
      union(['description'], keys),
      union(['highlights'], field.jsonBullets ?? []),
    );
  if (field.kind === 'list') {
    const items = keys.flatMap(key => source.texts(key));
    return items.length > 0 ? items : undefined;
  }
  const format = formatOf(field);
  return format ? readFormatted(source, format, ...keys) : source.text(...keys);
}

function readRows(source: Source, kind: SectionKind): Fields {
  const read: Fields = {};
  for (const field of SECTION_TABLE[kind].fields) {
    if (isLevelPart(field)) continue;
    if (field.print !== 'dates' || !hasField(kind, 'current'))
      Object.assign(read, { [field.name]: readField(field, source, read) });
    else if (field.name === 'startDate') Object.assign(read, readPeriod(source, kind));
  }
  return read;
}

/** With keywords, the name is a group and each keyword a skill in it. */
function skills(source: Source, { title: name, ...details }: Fields): Fields[] {
  const keywords = source.texts('keywords');
  const level = name || keywords.length > 0 ? readSkillLevel(source) : {};
  if (keywords.length === 0) return [{ title: name, ...level, ...details }];
  return keywords.map((title, index) => ({
    title,
    group: name,
    ...level,
    ...(index === 0 && details),
  }));
}

function language(source: Source, read: Fields): Fields[] {
  const [test, score] = [source.text('test'), source.text('score')];
  if (read.title || test) return [{ ...read, ...readFluency(source, test, score) }];
  return [{ ...read, title: joined([source.text('fluency', 'level'), score], ' ') }];
}

/** The kinds whose objects are more than their rows, one key each. */
const WITH_LEVELS: Partial<Record<SectionKind, typeof skills>> = { skill: skills, language };

/** Each list of a file, with the kind of its entries. */
export const LISTS: (readonly [key: string, SectionKind])[] = [
  ...SECTION_KINDS.map(kind => [SECTION_TABLE[kind].json.list, kind] as const),
  ['certifications', 'certification'],
  ['volunteering', 'volunteering'],
];

function readItem(source: Source, kind: SectionKind): NewEntry[] {
  const named = source.parsed([SECTION_KEY], id =>
    isSectionId(id) && kindOf(id) === kind ? id : undefined,
  );
  const read = readRows(source, kind);
  return (WITH_LEVELS[kind]?.(source, read) ?? [read])
    .map(fields => ({
      ...fields,
      section: named ?? kind,
      title: fields.title ?? '',
      current: fields.current ?? false,
    }))
    .filter(saysSomething);
}

/** Each entry, with the place of the object that it came from. */
export function readEntries(file: Source): { entry: NewEntry; path: Path }[] {
  return LISTS.flatMap(([key, kind]) =>
    file.objects(key, SECTION_TABLE[kind].json.bare, source =>
      readItem(source, kind).map(entry => ({ entry, path: source.path })),
    ),
  );
}
