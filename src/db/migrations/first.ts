import { fields, recordTable } from './recordTable';

const conflictField = `data ->> '$.conflictOf.field'`;

export const first = [
  ...recordTable('resumes', fields('title', 'targetPosition', 'theme', 'photoUri')),
  ...recordTable('entries', fields('resumeId')),
  ...recordTable(
    'applications',
    fields('company', 'role', 'status', 'appliedAt', 'resumeId', 'letterId'),
  ),
  ...recordTable('statusEvents', {
    ...fields('applicationId'),
    fromStatus: `data ->> 'from'`,
    toStatus: `data ->> 'to'`,
  }),
  ...recordTable('letters', { ...fields('title'), conflictField }),
  ...recordTable('templates', {
    ...fields('name', 'category', 'favourite', 'defaultSince'),
    placeholderCount: `json_array_length(data, '$.placeholders')`,
    conflictField,
  }),
  'CREATE INDEX entries_resume ON entries (resumeId, updatedAt)',
  'CREATE INDEX applications_list ON applications (deleted, updatedAt, id, status, appliedAt, resumeId, company, role, search)',
  'CREATE INDEX statusEvents_application ON statusEvents (applicationId, deleted, toStatus, fromStatus)',
  'CREATE INDEX letters_list ON letters (deleted, updatedAt)',
  'CREATE INDEX templates_list ON templates (deleted, updatedAt, id, category, favourite, defaultSince, name, placeholderCount, conflictField, search)',
  'CREATE TABLE drafts (kind TEXT NOT NULL, id TEXT NOT NULL, savedAt TEXT NOT NULL, shown TEXT, data TEXT NOT NULL, PRIMARY KEY (kind, id))',
  'CREATE TABLE snapshot (kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (kind, id))',
  'CREATE TABLE purged (kind TEXT NOT NULL, id TEXT NOT NULL, version TEXT NOT NULL, PRIMARY KEY (kind, id))',
  'CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
];
