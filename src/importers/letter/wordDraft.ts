import type { Language } from '../../domain/language';
import { fieldNode, fieldOf, mapInline } from '../../domain/letters/fields';
import { greetingField, knownField } from '../../domain/letters/fields/knownFields';
import type { RichNode } from '../../domain/richText/richText';
import type { WordFile } from '../word/readWord';
import { letterDraft, type ImportedDraft } from './letterDraft';

/** Word's greeting line brings its own punctuation. */
const AFTER_GREETING: Partial<Record<Language, string>> = { es: ':', zh: '：', ja: '' };

/** Word's two ready-made blocks as the app's own fields. */
function ownField(node: RichNode, language: Language): RichNode[] {
  const name = node.type === 'field' && fieldOf(node).name;
  const { marks } = node;
  if (name === 'addressblock') return [fieldNode(knownField('recipient_address', language), marks)];
  if (name !== 'greetingline') return [node];
  const text = AFTER_GREETING[language] ?? ',';
  return [
    fieldNode(greetingField(language), marks),
    ...(text ? [{ type: 'text', text, marks }] : []),
  ];
}

/** A Word file as a template. `usual` is the language for a text that does not tell its own. */
export function wordDraft({ source, footer, hasRules }: WordFile, usual: Language): ImportedDraft {
  const draft = letterDraft(source, footer);
  const language = draft.language ?? usual;
  return {
    ...draft,
    body: mapInline(draft.body, content =>
      content.flatMap((node, at) => {
        const nodes = ownField(node, language);
        return /^[,:，：!]/.test(content[at + 1]?.text ?? '') ? nodes.slice(0, 1) : nodes;
      }),
    ),
    importReview: { ...draft.importReview, ...(hasRules && { hasRules }) },
  };
}
