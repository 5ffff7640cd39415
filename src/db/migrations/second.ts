import { plainPunctuation } from './plainPunctuation';
import { fields, recordTable } from './recordTable';

export const second = [
  ...recordTable('later', {}),
  ...recordTable('senders', fields('name', 'logoUri', 'signatureUri')),
  ...recordTable('numbers', fields('field', 'first', 'last')),
  ...plainPunctuation,
  `CREATE TABLE thumbnails (
    name TEXT PRIMARY KEY NOT NULL,
    version TEXT NOT NULL,
    digest TEXT NOT NULL,
    drawnAt TEXT NOT NULL,
    paper TEXT NOT NULL,
    uri TEXT NOT NULL
  )`,
  'CREATE TABLE templateUses (templateId TEXT PRIMARY KEY NOT NULL, usedAt TEXT NOT NULL)',
  // Release 1.0.0 left the bytes of what it removed in the file.
  `INSERT INTO meta SELECT 'vacuumDue', 'yes' FROM pragma_user_version WHERE user_version > 0`,
];
