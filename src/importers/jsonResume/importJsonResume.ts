import { dateParts } from '../../domain/dates/calendarDate';
import { detectLanguage } from '../../domain/detectLanguage';
import { imageOf } from '../../domain/images/storedImage';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../domain/language';
import { PAPERS } from '../../domain/paper';
import type { Content } from '../../domain/records/kinds';
import {
  DENSITIES,
  MAX_TITLE_LENGTH,
  RESUME_FORMATS,
  RESUME_THEMES,
  type Personal,
} from '../../domain/records/resume';
import { isFilled, type NewEntry } from '../../domain/resume/content';
import { RIREKISHO_ONLY } from '../../domain/resume/format';
import { withSection } from '../../domain/resume/sections';
import { clean, fold, truncate } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { asEmail, SETTINGS_KEY } from '../../documents/jsonResume/formats';
import { isObject } from '../../documents/jsonResume/parts';
import { readDesign } from './readDesign';
import { LISTS, readEntries } from './readEntries';
import { readDate, readFormatted, readProse, readUrl } from './readFields';
import type { ImportedResume } from '../resume/importedResume';
import { checkKind } from './checkKind';
import { forReview } from './forReview';
import { readSections, sectionsOnRequest, withOwnListsLifted } from './readSections';
import { Source, textsIn, type Findings } from './source';

function readAddress(location: Source): Partial<Personal> & { city: string } {
  return {
    street: clean(location.text('address', 'street'), ', ').replace(/,,/g, ',') || undefined,
    postcode: location.text('postalCode', 'postcode'),
    city: location.text('city') ?? '',
    region: location.text('region', 'state'),
    country: location.text('country', 'countryCode'),
  };
}

function readProfile(profile: Source): NonNullable<Personal['links']> {
  const label = profile.text('network', 'label') ?? '';
  const username = profile.text('username');
  const url = readUrl(profile) ?? username ?? '';
  if (username && !fold(url).includes(fold(username).replace(/^@/, '')))
    profile.leave('username', username, 'noPlace');
  return label || url ? [{ label, url }] : [];
}

function readPhoto(basics: Source): string | undefined {
  const image = basics.text('image', 'picture', 'photo');
  if (!image) return undefined;
  if (!/^data:/i.test(image)) return basics.leave('image', image, 'notFetched');
  try {
    imageOf(image);
    return image;
  } catch {
    return basics.leave('image', image.slice(0, 30), 'unreadable');
  }
}

function readBasics(basics: Source): { personal: Personal; photoUri?: string } {
  const links = basics.objects('profiles', 'url', readProfile);
  return {
    photoUri: readPhoto(basics),
    personal: {
      fullName: basics.text('name') ?? '',
      nameReading: basics.text('nameReading'),
      headline: basics.text('label', 'headline') ?? '',
      email: readFormatted(basics, asEmail, 'email') ?? '',
      phone: basics.text('phone') ?? '',
      website: readUrl(basics) ?? '',
      ...basics.object('location', readAddress, 'city'),
      links: links.length > 0 ? links : undefined,
      birthDate: readDate(basics, 'birthDate', 'birthDate', 'dateOfBirth', 'birthday'),
      ...Object.fromEntries(RIREKISHO_ONLY.map(name => [name, basics.text(name)])),
      birthPlace: basics.text('birthPlace', 'placeOfBirth'),
      nationality: basics.text('nationality'),
      summary: readProse(basics, ['summary'], ['highlights'], 'summary'),
    },
  };
}

function readSettings(settings: Source, entries: NewEntry[]): Partial<Content<'resumes'>> {
  return {
    theme: settings.oneOf('theme', RESUME_THEMES),
    paperSize: settings.oneOf('paperSize', PAPERS),
    density: settings.oneOf('density', DENSITIES),
    fitOnePage: settings.flag('fitOnePage'),
    format: settings.oneOf('format', RESUME_FORMATS),
    statedDate: settings.parsed(['statedDate'], date => (dateParts(date) ? date : undefined)),
    eraYears: settings.flag('eraYears'),
    motivation: settings.text('motivation'),
    requests: settings.text('requests'),
    selfPromotion: settings.text('selfPromotion'),
    withClosing: settings.flag('withClosing'),
    closingPlace: settings.text('closingPlace'),
    ...readDesign(settings, entries),
    ...readSections(settings, entries),
  };
}

function languageNamed(tag: string): Language | undefined {
  const name = fold(tag);
  return LANGUAGES.find(
    language => name.split(/[-_]/)[0] === language || name === fold(LANGUAGE_NAMES[language]),
  );
}

const SAMPLE_LENGTH = 20_000;

function languageOfTexts(content: unknown): Language | undefined {
  const texts = textsIn(content, SAMPLE_LENGTH);
  return detectLanguage(texts.filter(text => !/^(https?:|data:)|^\S+@\S+$/.test(text)).join(' '));
}

function readMeta(meta: Source, entries: NewEntry[]): Partial<Content<'resumes'>> {
  // These describe the file, not the person.
  for (const key of ['canonical', 'version', 'lastModified']) meta.take(key);
  return {
    ...meta.object(SETTINGS_KEY, settings => readSettings(settings, entries)),
    language: meta.parsed(['language', 'lang', 'locale'], languageNamed),
  };
}

/** Reads a parsed JSON Resume file. Everything in it ends up in the résumé or in the review. */
export function importJsonResume(parsed: unknown): ImportedResume {
  const file = isObject(parsed) ? withOwnListsLifted(parsed) : parsed;
  checkKind(file);
  const origin = isObject(file.meta) && SETTINGS_KEY in file.meta ? 'own' : 'foreign';
  const findings: Findings = { origin, leftovers: [], remarks: [] };
  const source = new Source(file, findings);
  source.take('$schema');
  const { personal, photoUri } = source.object('basics', readBasics);
  const read = readEntries(source);
  const all = read.map(({ entry }) => entry);
  const meta = source.object('meta', part => readMeta(part, all));
  const onRequest = origin === 'own' ? sectionsOnRequest(all) : [];
  for (const id of onRequest) Object.assign(meta, withSection(meta, id, { onRequest: true }));
  const entries = read.filter(({ entry }) => !onRequest.includes(entry.section));
  const stated = source.parsed(['language', 'lang', 'locale'], languageNamed) ?? meta.language;
  source.finish();
  if (origin === 'foreign' && entries.length === 0 && !photoUri && !isFilled(personal))
    throw new UserError('error.jsonResumeEmpty');
  const { image: _image, ...basics } = isObject(file.basics) ? file.basics : {};
  return {
    resume: {
      ...meta,
      language: stated ?? languageOfTexts([basics, ...LISTS.map(([key]) => file[key])]),
      title: truncate(clean(personal.fullName || personal.headline), MAX_TITLE_LENGTH),
      targetPosition: personal.headline,
      personal,
      photoUri,
    },
    entries: entries.map(({ entry }) => entry),
    ...forReview(
      findings,
      entries.map(({ path }) => path),
    ),
  };
}
