import {
  CEFR_LEVELS,
  EMPLOYMENT_TYPES,
  LANGUAGE_LEVELS,
  SKILL_LEVELS,
  type StandardSection,
} from '../../records/entry';
import {
  CREDENTIAL,
  CURRENT,
  DATE,
  DESCRIPTION,
  END,
  GRADE,
  LINK,
  LOCATION,
  NOTES,
  ORGANISATION,
  START,
  TITLE,
} from './commonFields';
import type { SectionSpec } from './spec';

const employmentTypes = EMPLOYMENT_TYPES.map(
  value => ({ value, label: `entry.employment.${value}` }) as const,
);
const languageLevels = LANGUAGE_LEVELS.map(
  value => ({ value, label: `entry.languageLevel.${value}` }) as const,
);
const valuesOnly = (values: readonly (string | number)[]) => values.map(value => ({ value }));

// prettier-ignore
const OWN_LEVEL = { name: 'levelText', kind: 'text', label: 'entry.levelText', hint: 'entry.levelTextHint', listed: true, print: 'level', json: ['ownLevel'] } as const;

// prettier-ignore
const JOINED_AS = { name: 'joinedAs', kind: 'text', label: 'format.joinedAs', more: true, print: 'rirekisho', json: ['joinedAs'] } as const;
// prettier-ignore
const LEFT_AS = { name: 'leftAs', kind: 'text', label: 'format.leftAs', print: 'rirekisho', json: ['leftAs'] } as const;

const RARE_PERIOD = [
  { ...START, more: true },
  { ...END, more: true },
  { ...CURRENT, more: true },
] as const;

/** Where and when a skill or a language was learnt. */
const BACKGROUND = [{ ...ORGANISATION, more: true, listed: false }, ...RARE_PERIOD, LINK] as const;

// prettier-ignore
export const STANDARD = {
  experience: {
    layout: 'employers',
    json: { list: 'work', bare: 'name' },
    fields: [
      { ...TITLE, label: 'entry.position', autofill: 'organization-title', json: ['position', 'title', 'role'] },
      { ...ORGANISATION, label: 'entry.employer', autofill: 'organization', json: ['name', 'company', 'organization', 'employer'] },
      LOCATION,
      START,
      END,
      { ...CURRENT, label: 'entry.currentJob' },
      DESCRIPTION,
      { name: 'employmentType', kind: 'choice', label: 'entry.employmentType', choices: employmentTypes, more: true, print: 'context', printedAs: 'employment', json: ['employmentType', 'type'] },
      LINK,
      { ...JOINED_AS, hint: 'format.joinedJobHint' },
      { ...LEFT_AS, hint: 'format.leftJobHint' },
      { name: 'employerProfile', kind: 'text', label: 'format.employerProfile', hint: 'format.employerProfileHint', print: 'shokumu', json: ['employerProfile'] },
    ],
  },
  education: {
    layout: 'schools',
    json: { list: 'education', bare: 'institution' },
    fields: [
      { ...TITLE, label: 'entry.degree', json: ['studyType', 'degree'] },
      { name: 'fieldOfStudy', kind: 'text', label: 'entry.fieldOfStudy', listed: true, print: 'title', json: ['area'] },
      { ...ORGANISATION, label: 'entry.school', json: ['institution', 'school', 'name'] },
      LOCATION,
      START,
      END,
      { name: 'endExpected', kind: 'toggle', label: 'entry.endExpected', unless: ({ current, endExpected }) => current && !endExpected, print: 'dates', json: ['endExpected'] },
      { ...CURRENT, label: 'entry.currentStudy', unless: ({ current, endExpected }) => !current && !!endExpected },
      GRADE,
      LINK,
      { ...NOTES, jsonBullets: ['courses', 'highlights'] },
      { ...JOINED_AS, hint: 'format.joinedSchoolHint' },
      { ...LEFT_AS, hint: 'format.leftSchoolHint' },
    ],
  },
  skill: {
    layout: 'groups',
    json: { list: 'skills', bare: 'name' },
    fields: [
      { ...TITLE, label: 'entry.skill', keyboard: 'name', json: ['name', 'category'] },
      { name: 'group', kind: 'group', label: 'entry.group', hint: 'entry.groupHint', listed: true, print: 'group', json: ['name'] },
      { name: 'level', kind: 'choice', label: 'entry.level', hint: 'entry.skillLevelHint', choices: valuesOnly(SKILL_LEVELS), listed: true, print: 'level', json: ['level'] },
      { ...OWN_LEVEL, more: true },
      NOTES,
      ...BACKGROUND,
    ],
  },
  language: {
    layout: 'names',
    json: { list: 'languages', bare: 'language' },
    fields: [
      { ...TITLE, label: 'entry.language', json: ['language', 'name'] },
      { name: 'level', kind: 'choice', label: 'entry.level', choices: languageLevels, listed: true, print: 'level', json: ['fluency'] },
      OWN_LEVEL,
      { name: 'cefr', kind: 'choice', label: 'entry.cefr', choices: valuesOnly(CEFR_LEVELS), listed: true, print: 'level', json: ['fluency'] },
      { name: 'test', kind: 'text', label: 'entry.test', hint: 'entry.testHint', keyboard: 'code', half: true, more: true, commonIn: ['ja', 'zh'], listed: true, print: 'test', json: ['test'] },
      { name: 'score', kind: 'text', label: 'entry.score', keyboard: 'code', half: true, more: true, commonIn: ['ja', 'zh'], print: 'level', json: ['score'] },
      NOTES,
      ...BACKGROUND,
    ],
  },
  project: {
    layout: 'posts',
    json: { list: 'projects', bare: 'name' },
    fields: [
      { ...TITLE, label: 'entry.project', keyboard: 'name' },
      { name: 'role', kind: 'text', label: 'entry.role', listed: true, print: 'lead', json: ['roles', 'role'] },
      { name: 'technologies', kind: 'list', label: 'entry.technologies', hint: 'entry.listHint', print: 'closing', printedLabel: 'technologies', json: ['keywords', 'technologies'] },
      { ...LINK, more: false },
      { ...DESCRIPTION, json: ['description', 'summary'] },
      { ...ORGANISATION, label: 'entry.client', more: true, listed: false, print: 'context', json: ['entity'] },
      ...RARE_PERIOD,
    ],
  },
  certification: {
    layout: 'posts',
    json: { list: 'certificates', bare: 'name' },
    fields: [
      { ...TITLE, label: 'entry.certificate', keyboard: 'name' },
      { ...ORGANISATION, label: 'entry.issuer', json: ['issuer'] },
      { ...DATE, label: 'entry.issued', half: true },
      { name: 'endDate', kind: 'date', label: 'entry.expires', half: true, print: 'context', printedLabel: 'validUntil', json: ['expiryDate', 'expirationDate', 'endDate'] },
      CREDENTIAL,
      LINK,
      NOTES,
    ],
  },
} as const satisfies Record<StandardSection, SectionSpec>;
