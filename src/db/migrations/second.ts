import { plainPunctuation } from './plainPunctuation';
import { recordTable } from './recordTable';

export const second = [
  ...recordTable('later', {}),
  ...plainPunctuation,
  // Release 1.0.0 left the bytes of what it removed in the file.
  `INSERT INTO meta SELECT 'vacuumDue', 'yes' FROM pragma_user_version WHERE user_version > 0`,
];
