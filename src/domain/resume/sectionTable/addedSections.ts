import { PUBLICATION_STATUSES, type SectionKind, type StandardSection } from '../../records/entry';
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

const statuses = PUBLICATION_STATUSES.map(
  value => ({ value, label: `entry.publicationStatus.${value}` }) as const,
);

// prettier-ignore
export const ADDED = {
  volunteering: {
    layout: 'employers',
    json: { list: 'volunteer', bare: 'organization' },
    fields: [
      { ...TITLE, label: 'entry.role', json: ['position', 'title', 'role'] },
      { ...ORGANISATION, json: ['organization', 'organisation', 'name', 'company'] },
      LOCATION,
      START,
      END,
      { ...CURRENT, label: 'entry.currentVolunteer' },
      DESCRIPTION,
      { name: 'commitment', kind: 'text', label: 'entry.timeGiven', hint: 'entry.timeGivenHint', more: true, print: 'context', json: ['commitment'] },
      LINK,
    ],
  },
  award: {
    layout: 'posts',
    json: { list: 'awards', bare: 'title' },
    fields: [
      { ...TITLE, label: 'entry.award', keyboard: 'name', json: ['title', 'name'] },
      { ...ORGANISATION, label: 'entry.awardedBy', json: ['awarder', 'issuer'] },
      DATE,
      { name: 'distinction', kind: 'text', label: 'entry.distinction', hint: 'entry.distinctionHint', listed: true, print: 'context', json: ['distinction'] },
      NOTES,
      LINK,
    ],
  },
  publication: {
    layout: 'posts',
    json: { list: 'publications', bare: 'name' },
    fields: [
      TITLE,
      { name: 'authors', kind: 'text', label: 'entry.authors', hint: 'entry.authorsHint', keyboard: 'name', print: 'context', json: ['authors', 'author'] },
      { ...ORGANISATION, label: 'entry.publishedIn', json: ['publisher', 'journal'] },
      { ...DATE, json: ['releaseDate', 'date'] },
      { name: 'citation', kind: 'text', label: 'entry.citation', hint: 'entry.citationHint', more: true, print: 'context', json: ['citation'] },
      { name: 'publicationStatus', kind: 'choice', label: 'entry.publicationStatus', choices: statuses, more: true, listed: true, print: 'context', printedAs: 'publicationStatus', json: ['status'] },
      { name: 'doi', kind: 'text', label: 'entry.doi', hint: 'entry.doiHint', keyboard: 'identifier', print: 'link', printedLabel: 'doi', json: ['doi'] },
      LINK,
      NOTES,
    ],
  },
  course: {
    layout: 'posts',
    json: { list: 'courses', bare: 'name', ours: true },
    fields: [
      { ...TITLE, label: 'entry.course' },
      { ...ORGANISATION, label: 'entry.provider', json: ['institution', 'provider', 'organization'] },
      START,
      END,
      CURRENT,
      { ...LOCATION, commonIn: [] },
      { name: 'commitment', kind: 'text', label: 'entry.workload', hint: 'entry.workloadHint', print: 'context', json: ['workload'] },
      { ...GRADE, more: true },
      CREDENTIAL,
      LINK,
      NOTES,
    ],
  },
  reference: {
    layout: 'posts',
    json: { list: 'references', bare: 'reference' },
    fields: [
      { ...TITLE, label: 'entry.referee', keyboard: 'name', json: ['name'] },
      { name: 'role', kind: 'text', label: 'entry.position', listed: true, print: 'lead', json: ['position', 'title'] },
      { ...ORGANISATION, print: 'context', json: ['organization', 'company'] },
      { name: 'relationship', kind: 'text', label: 'entry.relationship', hint: 'entry.relationshipHint', print: 'context', json: ['relationship'] },
      { name: 'email', kind: 'text', label: 'entry.email', keyboard: 'email', print: 'closing', json: ['email'] },
      { name: 'phone', kind: 'text', label: 'entry.phone', keyboard: 'phone', print: 'closing', json: ['phone'] },
      { ...LINK, print: 'closing' },
      { ...NOTES, label: 'entry.testimonial', json: ['reference', 'summary'] },
    ],
  },
  interest: {
    layout: 'names',
    json: { list: 'interests', bare: 'name' },
    fields: [
      { ...TITLE, label: 'entry.interest' },
      { name: 'keywords', kind: 'list', label: 'entry.keywords', hint: 'entry.listHint', listed: true, print: 'context', json: ['keywords'] },
      NOTES,
      LINK,
    ],
  },
  ownDated: {
    layout: 'posts',
    json: { list: 'datedEntries', bare: 'name', ours: true },
    fields: [TITLE, ORGANISATION, LOCATION, START, END, CURRENT, DESCRIPTION, LINK],
  },
  ownList: {
    layout: 'bullets',
    json: { list: 'listItems', bare: 'name', ours: true },
    fields: [
      { ...TITLE, label: 'entry.item' },
      { name: 'detail', kind: 'text', label: 'entry.detail', hint: 'entry.detailHint', listed: true, print: 'context', json: ['detail'] },
      LINK,
      NOTES,
    ],
  },
  ownText: {
    layout: 'text',
    json: { list: 'texts', bare: 'summary', ours: true },
    fields: [
      { ...NOTES, label: 'entry.text', more: false },
      { ...TITLE, label: 'entry.subheading', more: true },
    ],
  },
} as const satisfies Record<Exclude<SectionKind, StandardSection>, SectionSpec>;
