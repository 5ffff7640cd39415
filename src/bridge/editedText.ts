import { dequal } from 'dequal';
import { isBlank, type RichText } from '../domain/richText';
import { applyPatch } from '../domain/richTextPatch';
import type { EditorEdit, OutsideText } from './editorContract';

/** The app's copy of the text in an editor page. It outlives the page, and tells echoes from outside changes. */
export class EditedText {
  private revision = 0;
  private seen = 0;
  /** What was reported and has not come back as the `value` yet, oldest first. */
  private echoes: RichText[] = [];

  constructor(private doc: RichText | undefined) {}

  /** What a page that has just started opens. */
  start(): OutsideText {
    this.seen = 0;
    return this.next();
  }

  /** The text after an edit in the page, unless the edit crossed a newer outside text. */
  take({ revision, count, patch }: EditorEdit): RichText | undefined {
    if (revision !== this.revision) return undefined;
    this.seen = count;
    this.doc = applyPatch<RichText>(this.doc ?? { type: 'doc' }, patch);
    this.echoes.push(this.doc);
    return this.doc;
  }

  /** What to send to the page for this `value`; nothing when the page has it already. */
  offer(value: RichText | undefined): OutsideText | undefined {
    const same = (doc: RichText | undefined) => (value ? dequal(doc, value) : isBlank(doc));
    const exact = value ? this.echoes.indexOf(value) : -1;
    const echo = exact >= 0 ? exact : this.echoes.findIndex(same);
    this.echoes = echo >= 0 ? this.echoes.slice(echo + 1) : [];
    if (echo >= 0 || same(this.doc)) return undefined;
    this.doc = value;
    return this.next();
  }

  private next(): OutsideText {
    return { doc: this.doc, revision: ++this.revision, seen: this.seen };
  }
}
