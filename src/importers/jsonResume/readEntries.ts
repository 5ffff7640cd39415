import type { Section } from '../../domain/records/entry';
import type { NewEntry } from '../../domain/resume/content';
import { joined } from '../../domain/text';
import { saysSomething } from '../../documents/resume/visible';
import { readEmploymentType, readFluency, readSkillLevel } from './readLevels';
import { SECTION_KEYS } from '../../documents/jsonResume/parts';
import { readDate, readEnd, readPeriod, readProse, readUrl } from './readFields';
import type { Path, Source } from './source';

type Fields = Partial<NewEntry>;

const TEXTS = ['description', 'summary'];
const describe = (source: Source) => readProse(source, TEXTS, ['highlights']);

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

function job(source: Source): Fields[] {
  const title = source.text('position', 'title', 'role');
  return [
    {
      title,
      organisation: source.text('name', 'company', 'organization', 'employer'),
      location: readPlace(source),
      employmentType: readEmploymentType(source, title),
      url: readUrl(source),
      ...readPeriod(source, 'experience'),
      description: describe(source),
    },
  ];
}

const course = (source: Source): Fields[] => [
  {
    title: source.text('studyType', 'degree'),
    fieldOfStudy: source.text('area'),
    organisation: source.text('institution', 'school', 'name'),
    location: readPlace(source),
    grade: source.text('score', 'gpa', 'grade'),
    url: readUrl(source),
    ...readPeriod(source),
    description: readProse(source, TEXTS, ['highlights', 'courses']),
  },
];

const details = (source: Source): Fields => ({
  description: describe(source),
  organisation: source.text('organization'),
  url: readUrl(source),
  ...readPeriod(source),
});

/** With keywords, the name is a group and each keyword a skill in it. */
function skills(source: Source): Fields[] {
  const name = source.text('name', 'category');
  const keywords = source.texts('keywords');
  const named = !!name || keywords.length > 0;
  const level = named ? readSkillLevel(source) : {};
  const first = details(source);
  if (keywords.length === 0) return [{ title: name, ...level, ...first }];
  return keywords.map((title, index) => ({
    title,
    group: name,
    ...level,
    ...(index === 0 && first),
  }));
}

function language(source: Source): Fields[] {
  const title = source.text('language', 'name');
  const [test, score] = [source.text('test'), source.text('score')];
  if (!title && !test) return [{ title: joined([source.text('fluency', 'level'), score], ' ') }];
  return [{ title, ...readFluency(source, test, score), ...details(source) }];
}

function project(source: Source): Fields[] {
  const roles = [...source.texts('roles'), source.text('role')];
  const technologies = [...source.texts('keywords'), ...source.texts('technologies')];
  return [
    {
      title: source.text('name', 'title'),
      role: joined(roles, /[\u3040-\u9fff]/.test(roles.join()) ? '、' : ', ') || undefined,
      organisation: source.text('entity'),
      technologies: technologies.length > 0 ? technologies : undefined,
      url: readUrl(source),
      ...readPeriod(source),
      description: describe(source),
    },
  ];
}

function certificate(source: Source): Fields[] {
  const startDate = readDate(source, 'startDate', 'date', 'startDate');
  return [
    {
      title: source.text('name', 'title'),
      organisation: source.text('issuer'),
      startDate,
      endDate: readEnd(source, startDate, 'expiryDate', 'expirationDate', 'endDate'),
      credentialId: source.text('credentialId'),
      url: readUrl(source),
      description: describe(source),
    },
  ];
}

/** Each list of the file, with the key that bare text in it stands for. */
export const LISTS: [key: string, Section, textKey: string, (source: Source) => Fields[]][] = [
  [SECTION_KEYS.experience, 'experience', 'name', job],
  [SECTION_KEYS.education, 'education', 'institution', course],
  [SECTION_KEYS.skill, 'skill', 'name', skills],
  [SECTION_KEYS.language, 'language', 'language', language],
  [SECTION_KEYS.project, 'project', 'name', project],
  [SECTION_KEYS.certification, 'certification', 'name', certificate],
  ['certifications', 'certification', 'name', certificate],
];

/** Each entry, with the place of the object that it came from. */
export function readEntries(file: Source): { entry: NewEntry; path: Path }[] {
  return LISTS.flatMap(([key, section, textKey, read]) =>
    file.objects(key, textKey, source =>
      read(source)
        .map(fields => ({
          ...fields,
          section,
          title: fields.title ?? '',
          current: fields.current ?? false,
        }))
        .filter(saysSomething)
        .map(entry => ({ entry, path: source.path })),
    ),
  );
}
