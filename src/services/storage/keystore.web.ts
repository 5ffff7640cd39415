import type * as Phone from './keystore';

// A browser has no keystore, so the secret lasts only as long as the page.
let secret: string | undefined;

export const readSecret: typeof Phone.readSecret = async () => secret;

export const writeSecret: typeof Phone.writeSecret = async value => {
  secret = value;
};

export const clearSecret: typeof Phone.clearSecret = async () => {
  secret = undefined;
};
