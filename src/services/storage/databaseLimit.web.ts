import type * as Phone from './databaseLimit';

// Each open database holds two files of the browser's pool, and its own page cache in one worker.
export const MAX_DATABASES: typeof Phone.MAX_DATABASES = 4;
