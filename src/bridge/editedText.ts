import { dequal } from 'dequal';
import { isBlank, type RichText } from '../domain/richText/richText';
import { applyPatch } from '../domain/richText/richTextPatch';
import type { EditorEdit, OutsideText } from './contracts/editorContract';

/** The app's copy of the text in an editor page. It outlives the page, and tells echoes from outside changes. */
export class EditedText {
  private revision = 0;
  /** The last edit that was passed on, which the next outside text builds on. */
  private seen = 0;
  /** What was passed on and has not come back as the editor's `value` yet, oldest first. */
  private echoes: RichText[] = [];

  constructor(
    private doc: RichText | undefined,
    private readonly onChange: (doc: RichText) => void,
  ) {}

  /** What a page that has just started opens. */
  start(): OutsideText {
    this.seen = 0;
    return this.next();
  }

  /** Passes an edit on, unless it crossed a newer outside text. Gives the last edit that was passed on. */
  take({ revision, count, patch }: EditorEdit): number {
    if (revision === this.revision) {
      this.doc = applyPatch(this.doc ?? { type: 'doc' as const }, patch);
      this.seen = count;
      this.echoes.push(this.doc);
      this.onChange(this.doc);
    }
    return this.seen;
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
