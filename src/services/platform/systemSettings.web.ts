import type * as Phone from './systemSettings';

export const openSystemSettings: typeof Phone.openSystemSettings = undefined;
