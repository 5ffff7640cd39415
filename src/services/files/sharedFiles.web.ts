import type * as Phone from './sharedFiles';

// A download is the user's own file.
export const clearSharedFiles: typeof Phone.clearSharedFiles = async () => {};
