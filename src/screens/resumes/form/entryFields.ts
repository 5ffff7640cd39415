import { isOpenEnded } from '../../../documents/resume/dates';
import {
  CEFR_LEVELS,
  EMPLOYMENT_TYPES,
  LANGUAGE_LEVELS,
  SKILL_LEVELS,
  type Section,
} from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import type { FieldSpec } from './fieldSpec';

type Field = FieldSpec<Content<'entries'>>;

const employmentTypes = EMPLOYMENT_TYPES.map(
  value => ({ value, label: `entry.employment.${value}` }) as const,
);
const languageLevels = LANGUAGE_LEVELS.map(
  value => ({ value, label: `entry.languageLevel.${value}` }) as const,
);
const valuesOnly = (values: readonly (string | number)[]) => values.map(value => ({ value }));

const PERIOD: Field[] = [
  { name: 'startDate', kind: 'date', label: 'entry.startDate', half: true },
  {
    name: 'endDate',
    kind: 'date',
    label: 'entry.endDate',
    half: true,
    unless: isOpenEnded,
    ongoing: { current: true, endExpected: undefined },
  },
];

const LOCATION: Field = {
  name: 'location',
  kind: 'text',
  label: 'entry.location',
  keyboard: 'name',
  more: true,
  commonIn: ['en', 'de', 'fr'],
};

const NOTES: Field = { name: 'description', kind: 'rich', label: 'entry.description', more: true };

const OWN_LEVEL: Field = {
  name: 'levelText',
  kind: 'text',
  label: 'entry.levelText',
  hint: 'entry.levelTextHint',
  listed: true,
};

const ONGOING: Field[] = [
  ...PERIOD.map(field => ({ ...field, more: true })),
  { name: 'current', kind: 'toggle', label: 'entry.currentProject', more: true },
];

/** Where and when a skill or a language was learnt. */
const BACKGROUND: Field[] = [
  { name: 'organisation', kind: 'text', label: 'entry.organisation', keyboard: 'name', more: true },
  ...ONGOING,
  { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url', more: true },
];

/** The table behind each section's block, form and messages. A new field is a row here and in the schema. */
// prettier-ignore
export const ENTRY_FIELDS: Record<Section, readonly Field[]> = {
  experience: [
    { name: 'title', kind: 'text', label: 'entry.position', autofill: 'organization-title' },
    { name: 'organisation', kind: 'text', label: 'entry.employer', keyboard: 'name', autofill: 'organization', listed: true },
    LOCATION,
    ...PERIOD,
    { name: 'current', kind: 'toggle', label: 'entry.currentJob' },
    { name: 'description', kind: 'rich', label: 'entry.description', hint: 'entry.descriptionHint' },
    { name: 'employmentType', kind: 'choice', label: 'entry.employmentType', choices: employmentTypes, more: true },
    { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url', more: true },
  ],
  education: [
    { name: 'title', kind: 'text', label: 'entry.degree' },
    { name: 'fieldOfStudy', kind: 'text', label: 'entry.fieldOfStudy', listed: true },
    { name: 'organisation', kind: 'text', label: 'entry.school', keyboard: 'name', listed: true },
    LOCATION,
    ...PERIOD,
    { name: 'endExpected', kind: 'toggle', label: 'entry.endExpected', unless: ({ current, endExpected }) => current && !endExpected },
    { name: 'current', kind: 'toggle', label: 'entry.currentStudy', unless: ({ current, endExpected }) => !current && !!endExpected },
    { name: 'grade', kind: 'text', label: 'entry.grade', keyboard: 'name' },
    { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url', more: true },
    NOTES,
  ],
  skill: [
    { name: 'title', kind: 'text', label: 'entry.skill', keyboard: 'name' },
    { name: 'group', kind: 'group', label: 'entry.group', hint: 'entry.groupHint', listed: true },
    { name: 'level', kind: 'choice', label: 'entry.level', hint: 'entry.skillLevelHint', choices: valuesOnly(SKILL_LEVELS), listed: true },
    { ...OWN_LEVEL, more: true },
    NOTES,
    ...BACKGROUND,
  ],
  language: [
    { name: 'title', kind: 'text', label: 'entry.language' },
    { name: 'level', kind: 'choice', label: 'entry.level', choices: languageLevels, listed: true },
    OWN_LEVEL,
    { name: 'cefr', kind: 'choice', label: 'entry.cefr', choices: valuesOnly(CEFR_LEVELS), listed: true },
    { name: 'test', kind: 'text', label: 'entry.test', hint: 'entry.testHint', keyboard: 'code', half: true, more: true, commonIn: ['ja', 'zh'], listed: true },
    { name: 'score', kind: 'text', label: 'entry.score', keyboard: 'code', half: true, more: true, commonIn: ['ja', 'zh'] },
    NOTES,
    ...BACKGROUND,
  ],
  project: [
    { name: 'title', kind: 'text', label: 'entry.project', keyboard: 'name' },
    { name: 'role', kind: 'text', label: 'entry.role', listed: true },
    { name: 'technologies', kind: 'list', label: 'entry.technologies', hint: 'entry.listHint' },
    { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url' },
    { name: 'description', kind: 'rich', label: 'entry.description', hint: 'entry.descriptionHint' },
    { name: 'organisation', kind: 'text', label: 'entry.client', keyboard: 'name', more: true },
    ...ONGOING,
  ],
  certification: [
    { name: 'title', kind: 'text', label: 'entry.certificate', keyboard: 'name' },
    { name: 'organisation', kind: 'text', label: 'entry.issuer', keyboard: 'name', listed: true },
    { name: 'startDate', kind: 'date', label: 'entry.issued', half: true },
    { name: 'endDate', kind: 'date', label: 'entry.expires', half: true },
    { name: 'credentialId', kind: 'text', label: 'entry.credentialId', keyboard: 'code', more: true },
    { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url', more: true },
    NOTES,
  ],
};

/** Whether a section is told by its dates. A skill's or a language's are only a remark. */
export const isDated = (section: Section) => section !== 'skill' && section !== 'language';
