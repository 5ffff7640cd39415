import type { RichNode } from '../richText/richText';

/** The parts of a letter that page layouts place. A paragraph or heading names its part in `attrs.role`. */
export const LETTER_ROLES = [
  'sender',
  'recipient',
  'date',
  'subject',
  'closing',
  'signature',
] as const;
export type LetterRole = (typeof LETTER_ROLES)[number];

export const roleOf = (block: RichNode) => LETTER_ROLES.find(role => role === block.attrs?.role);
