import { isOpenEnded } from '../period';
import type { EntryField } from './spec';

type Rows = Record<string, EntryField>;

/** The rows that several kinds have, as they are or with a change. */
// prettier-ignore
export const { TITLE, ORGANISATION, LOCATION, LINK, START, END, CURRENT, DATE, DESCRIPTION, NOTES, GRADE, CREDENTIAL } = {
  TITLE: { name: 'title', kind: 'text', label: 'entry.title', print: 'title', json: ['name', 'title'] },
  ORGANISATION: { name: 'organisation', kind: 'text', label: 'entry.organisation', keyboard: 'name', listed: true, print: 'lead', json: ['organization'] },
  LOCATION: { name: 'location', kind: 'text', label: 'entry.location', keyboard: 'name', more: true, commonIn: ['en', 'de', 'fr'], print: 'context', json: ['location'] },
  LINK: { name: 'url', kind: 'text', label: 'entry.link', keyboard: 'url', more: true, print: 'link', json: ['url', 'website', 'link'] },
  START: { name: 'startDate', kind: 'date', label: 'entry.startDate', half: true, print: 'dates', json: ['startDate'] },
  END: { name: 'endDate', kind: 'date', label: 'entry.endDate', half: true, unless: isOpenEnded, ongoing: { current: true, endExpected: undefined }, print: 'dates', json: ['endDate'] },
  CURRENT: { name: 'current', kind: 'toggle', label: 'entry.currentProject', print: 'dates', json: ['current'] },
  DATE: { name: 'startDate', kind: 'date', label: 'entry.date', print: 'dates', json: ['date', 'startDate'] },
  DESCRIPTION: { name: 'description', kind: 'rich', label: 'entry.description', hint: 'entry.descriptionHint', print: 'description', json: ['summary', 'description'], jsonBullets: ['highlights'] },
  NOTES: { name: 'description', kind: 'rich', label: 'entry.description', more: true, print: 'description', json: ['summary', 'description'] },
  GRADE: { name: 'grade', kind: 'text', label: 'entry.grade', keyboard: 'name', print: 'context', printedLabel: 'grade', json: ['score', 'gpa', 'grade'] },
  CREDENTIAL: { name: 'credentialId', kind: 'text', label: 'entry.credentialId', keyboard: 'code', more: true, print: 'context', printedLabel: 'credentialId', json: ['credentialId'] },
} as const satisfies Rows;
