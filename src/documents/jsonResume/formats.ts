import { safeHref } from '../../domain/links';
import type { EntryField } from '../../domain/resume/sectionTable';
import { clean } from '../../domain/text';
import type { Json } from './parts';

/** Gives typed text in the form that the schema demands, or nothing if it has none. */
export type Format = (typed: string) => string | undefined;

export const asUri: Format = typed => {
  const href = safeHref(typed);
  if (!href || /\p{Cs}/u.test(href)) return undefined;
  const [address = '', ...fragments] = href
    .replace(/%(?![\da-f]{2})|[^\w\-.~:/?#@!$&'()*+,;=%]+/gi, encodeURIComponent)
    .split('#');
  return fragments.length > 0 ? `${address}#${fragments.join('%23')}` : address;
};

export const asEmail: Format = typed =>
  /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]{0,60}[a-z\d])?\.)+[a-z]{2,60}$/i.test(typed)
    ? typed
    : undefined;

export const asDate: Format = typed => (/^[12]\d{3}(-\d\d){0,2}$/.test(typed) ? typed : undefined);

/** Where the schema's form differs from what was typed, the typed text travels under this key. */
export const typedKey = (key: string) => `${key}AsTyped`;

export function formatted(key: string, text: string | undefined, format: Format): Json {
  const typed = clean(text);
  const value = format(typed);
  return { [key]: value, [typedKey(key)]: value === typed ? undefined : typed };
}

export function formatOf(field: EntryField): Format | undefined {
  if (field.kind === 'date') return asDate;
  const keyboard = field.kind === 'text' && field.keyboard;
  return keyboard === 'url' ? asUri : keyboard === 'email' ? asEmail : undefined;
}

/** The key by which an item names its section, where a résumé has several of one kind. */
export const SECTION_KEY = 'sectionId';

/** The key under `meta` for the theme, paper, headings and other choices of this app, and the lists that the format lacks. */
export const SETTINGS_KEY = 'resumeJobTracker';

/** How the settings name an entry that starts a new page: by its place in its section. */
export const pageStartOf = (section: string, index: number) => `${section} #${index + 1}`;
