import type { Language } from '../../domain/language';
import type { RichText } from '../../domain/richText/richText';

export interface ImportedDraft {
  body: RichText;
  language?: Language;
  typeface: 'sans' | 'serif';
}

/** The pages whose scanned-page notice is still in the draft. */
export const pagesWithoutText = (body: RichText) =>
  (body.content ?? []).flatMap(node => (node.type === 'notice' ? [Number(node.attrs?.page)] : []));
