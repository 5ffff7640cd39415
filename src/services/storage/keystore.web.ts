import type * as Phone from './keystore';

// A browser has no keystore, so a secret lasts only as long as the page.
const secrets = new Map<Phone.Secret, string>();

export const readSecret: typeof Phone.readSecret = async name => secrets.get(name);

export const writeSecret: typeof Phone.writeSecret = async (name, value) => {
  secrets.set(name, value);
};

export const clearSecret: typeof Phone.clearSecret = async name => {
  secrets.delete(name);
};
