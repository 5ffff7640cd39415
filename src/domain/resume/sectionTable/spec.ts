import type { Language } from '../../language';
import type { Content } from '../../records/kinds';
import type { JapaneseForm } from '../format';

type Entry = Content<'entries'>;

export interface Choice<Key = string> {
  value: string | number;
  /** Absent where the value reads the same in every language. */
  label?: Key;
}

export type Keyboard =
  'sentence' | 'name' | 'code' | 'identifier' | 'postcode' | 'email' | 'phone' | 'url';

type Control<Key> =
  | { kind: 'text'; keyboard?: Keyboard }
  | { kind: 'date'; precision?: 'month' | 'day'; period?: 'past' }
  | { kind: 'choice'; choices: readonly Choice<Key>[] }
  | { kind: 'toggle' | 'group' | 'list' | 'rich' | 'links' };

/** What a form needs to know of a field. `Key` is a key of the interface's strings. */
export type FormField<Values, Key = string> = Control<Key> & {
  name: keyof Values & string;
  label: Key;
  hint?: Key;
  /** Sits behind "More", except in a résumé in one of the languages of `commonIn`. */
  more?: boolean;
  commonIn?: readonly Language[];
  /** Shares a line with its neighbour where there is room. */
  half?: boolean;
  /** Appears under the title in the section's block. */
  listed?: boolean;
  /** What typing "Present" into this date sets in its place. */
  ongoing?: Partial<Values>;
  /** Whether the other fields leave this one without meaning. */
  unless?: (values: Values) => boolean;
};

/** Where a field prints. Fields of one place follow each other in the table's order. */
export type Place =
  | 'title'
  | 'dates'
  /** The line under the title, or in a listing the remark in brackets. `lead` is its stressed part. */
  | 'lead'
  | 'context'
  /** Ends that line, or links the name of an employer or a listed item. */
  | 'link'
  | 'description'
  /** The line after the description. */
  | 'closing'
  /** These three make up the label and the level of a skill or a language. */
  | 'group'
  | 'level'
  | 'test'
  /** A place that only this form has. Its field is offered while the form is chosen. */
  | JapaneseForm;

export type PrintedLabel = 'grade' | 'technologies' | 'credentialId' | 'validUntil' | 'doi';

export type PrintedChoices = 'employment' | 'publicationStatus';

export type EntryField = FormField<Entry> & {
  autofill?: string;
  print: Place;
  /** The word of the résumé's language that goes before the value. */
  printedLabel?: PrintedLabel;
  /** The words of the résumé's language that a choice prints as. */
  printedAs?: PrintedChoices;
  /** Its key in JSON Resume, then other keys that files use for it. */
  json: readonly [string, ...string[]];
  /** For a description, the keys of its closing bullets, likewise. */
  jsonBullets?: readonly [string, ...string[]];
};

export interface SectionSpec {
  /**
   * `employers` puts consecutive roles at one place under one name, and `schools` each course under its
   * own. `groups` and `names` run on in a line. `bullets` and `text` read as a description does.
   */
  layout: 'employers' | 'schools' | 'posts' | 'groups' | 'names' | 'bullets' | 'text';
  /** The list that holds it in JSON Resume, and the key that bare text in that list stands for. */
  json: { list: string; bare: string; /** The format has no such list. */ ours?: true };
  fields: readonly EntryField[];
}
