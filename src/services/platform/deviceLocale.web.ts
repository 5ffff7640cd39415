import type * as Phone from './deviceLocale';

export const deviceLocale: typeof Phone.deviceLocale = () => navigator.language;
