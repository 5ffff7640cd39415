import type { Language } from '../../language';
import { clean, joined } from '../../text';
import { addressFormIn, spokenForm, spokenWord, type AddressForm } from './addressForms';

/** What is known of whom a letter greets. `name` and `contact` may begin with a form of address and titles. */
export interface Addressee {
  form?: string;
  title?: string;
  first?: string;
  name?: string;
  /** The letter's contact person, for want of a name. */
  contact?: string;
}

interface Person {
  form?: AddressForm;
  /** The form of address, as it prints. */
  word: string;
  title: string;
  /** With the first name, unless a form of address or a title stands before it. */
  name: string;
}

const TITLE =
  /^(dra?|dr\.-ing|prof|profa|pr|professor(in|a)?|professeure?|profesora?|do[ck]tora?|docteure?|doutora?|maître|rev|dipl\.-\p{L}+|mag|ing)\.?$/iu;
const AFTER_TITLE = /^(med|dent|vet|rer|nat|pol|phil|jur|iur|habil|h\.c)\.$/i;
const EASTERN_ENDING = /(様|殿|御中|各位|さん|先生|女士|小姐|教授|博士|老师|经理)$/;

/** Takes a form of address and titles off the front of a name. Nothing is read from the name itself. */
export function splitName(text: string, language: Language) {
  const words = clean(text).split(/\s+/).filter(Boolean);
  const said = spokenForm(words[0] ?? '', language) ? words.shift() : undefined;
  const titles: string[] = [];
  const isTitle = (word = '') => TITLE.test(word) || (titles.length > 0 && AFTER_TITLE.test(word));
  while (words.length > 1 && isTitle(words[0])) titles.push(words.shift() ?? '');
  return { said, title: titles.join(' '), name: words.join(' ') };
}

const isEastern = (language: Language) => language === 'ja' || language === 'zh';

function personOf(given: Addressee, language: Language): Person {
  const [own, contact] = [
    splitName(given.name ?? '', language),
    splitName(given.contact ?? '', language),
  ];
  const first = clean(given.first);
  // The contact's form of address is not that of someone else who is named here.
  const isContact = own.name
    ? contact.name.endsWith(own.name)
    : !first || contact.name.startsWith(first);
  const answered = splitName(`${given.form ?? ''} _`, language);
  // A list's "Title" often holds Mr or Ms.
  const titled = spokenForm(given.title ?? '', language)
    ? { said: given.title }
    : { title: given.title };
  const stated = [
    answered.said ? answered : { ...answered, said: answered.title ? '' : given.form },
    titled,
    own,
    isContact ? contact : {},
  ] as { said?: string; title?: string }[];
  const told = (part: 'said' | 'title') =>
    stated.map(each => clean(each[part])).find(Boolean) ?? '';
  const [said, title] = [told('said'), told('title')];
  const form = addressFormIn(said, language);
  // Only English tells apart several words for one form.
  const asSaid = language === 'en' && form !== 'family' && spokenForm(said, language) && said;
  const word = asSaid || (form && form !== 'person' && spokenWord(form, language)) || '';
  const person = { form, word, title };
  const full = isEastern(language)
    ? joined([own.name, first], language === 'ja' ? ' ' : '')
    : joined([first, own.name], ' ');
  if (word || title)
    return {
      ...person,
      name: (language === 'ja' ? full : own.name) || (isContact ? contact.name : ''),
    };
  // A surname alone does not make a greeting.
  const isWhole =
    first ||
    /\s/.test(own.name) ||
    (isEastern(language) && own.name.length > (language === 'ja' ? 0 : 1));
  return { ...person, name: isWhole ? full : isContact ? contact.name : '' };
}

const spaced = (...words: string[]) => joined(words, ' ');

/** Spanish and Portuguese agree the greeting and the title with the person. */
const iberian =
  (dear: string, family: string, neutral: string) =>
  ({ form, word, title, name }: Person) => {
    if (form === 'family') return spaced(`${dear}a`, family, name);
    if (form === 'male') return spaced(`${dear}o`, title || word, name);
    if (form !== 'female') return spaced(neutral, title, name);
    return spaced(`${dear}a`, title.replace(/\bDr\b/, 'Dra') || word, name);
  };

/** French letters greet without the name. */
function french({ form, word, title }: Person): string | undefined {
  if (/^(me|ma[iî]tre)$/i.test(title)) return 'Maître';
  const gendered = form === 'female' || form === 'male';
  if (gendered && /^pr/i.test(title))
    return form === 'female' ? 'Madame la Professeure' : 'Monsieur le Professeur';
  if (/^d(r|octeur)/i.test(title)) return 'Docteur';
  return gendered ? word : undefined;
}

const GREETINGS: Record<Language, { nobody: string; to: (person: Person) => string | undefined }> =
  {
    en: {
      nobody: 'Dear Sir or Madam',
      to: ({ form, word, title, name }) =>
        form === 'family' ? spaced('Dear', name, 'family') : spaced('Dear', title || word, name),
    },
    de: {
      nobody: 'Sehr geehrte Damen und Herren',
      to: ({ form, word, title, name }) => {
        if (word)
          return spaced(form === 'male' ? 'Sehr geehrter' : 'Sehr geehrte', word, title, name);
        return spaced('Guten Tag', title, name);
      },
    },
    es: { nobody: 'Estimados señores', to: iberian('Estimad', 'familia', 'Buenos días,') },
    fr: { nobody: 'Madame, Monsieur', to: french },
    ja: {
      nobody: 'ご担当者様',
      to: ({ form, title, name }) => {
        if (EASTERN_ENDING.test(name)) return spaced(title, name);
        if (form === 'family') return `${name} 様 ご家族の皆様`;
        return /^(先生|教授|博士|dr|prof)/i.test(title)
          ? `${name} 先生`
          : spaced(title, name, '様');
      },
    },
    pt: { nobody: 'Prezados senhores', to: iberian('Prezad', 'família', 'Prezado(a)') },
    zh: {
      nobody: '尊敬的先生/女士',
      to: ({ form, word, title, name }) => {
        if (form === 'family') return `尊敬的${name}${name.length === 1 ? '家各位' : '及家人'}`;
        return `尊敬的${name}${EASTERN_ENDING.test(name) ? '' : title || word}`;
      },
    },
  };

/** A greeting without its comma or colon. `forNobody` stands in for the language's own neutral one. */
export function greetingFor(given: Addressee, language: Language, forNobody?: string): string {
  const { nobody, to } = GREETINGS[language];
  const person = personOf(given, language);
  const known = person.form !== 'nobody' && (person.name || language === 'fr');
  return (known && to(person)) || (forNobody ?? nobody);
}

/** An offer for the form, never used unseen: a name from its particle on, or else its last word. */
export function likelySurname(contact: string, language: Language): string {
  const words = splitName(contact, language).name.split(' ');
  if (isEastern(language)) return words[0] ?? '';
  if (language === 'es')
    return words
      .slice(-2)
      .slice(words.length === 2 ? 1 : 0)
      .join(' ');
  return words.slice(words.findIndex(word => /^\p{Ll}/u.test(word))).join(' ');
}

export const formOf = (given: Addressee, language: Language) => personOf(given, language).form;
