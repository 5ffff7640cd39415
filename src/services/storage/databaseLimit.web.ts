import type * as Phone from './databaseLimit';

// op-sqlite's pool has six files, and a write needs one for its journal. With none free, no database can save.
export const MAX_DATABASES: typeof Phone.MAX_DATABASES = 4;
