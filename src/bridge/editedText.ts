import { dequal } from 'dequal';
import { isBlank, type RichText } from '../domain/richText';
import { applyPatch } from '../domain/richTextPatch';
import type { EditorEdit, OutsideText } from './editorContract';

/** The app's copy of the text in an editor page. It outlives the page, and tells echoes from outside changes. */
export class EditedText {
  private revision = 0;
  /** The last edit that the screen has been given, which its next value may build on. */
  private seen = 0;
  private waiting?: { doc: RichText; count: number };
  /** What the screen was given and has not come back as its `value` yet, oldest first. */
  private echoes: RichText[] = [];

  constructor(private doc: RichText | undefined) {}

  /** What a page that has just started opens. */
  start(): OutsideText {
    this.seen = 0;
    if (this.waiting) this.waiting.count = 0;
    return this.next();
  }

  /** Takes an edit, unless it crossed a newer outside text. Gives the last edit that the screen has. */
  take({ revision, count, patch }: EditorEdit): number {
    if (revision === this.revision) {
      const before = this.waiting?.doc ?? this.doc ?? { type: 'doc' as const };
      this.waiting = { doc: applyPatch(before, patch), count };
    }
    return this.seen;
  }

  /** The text with the edits that the screen has not been given yet, if there are any. */
  release(): RichText | undefined {
    if (!this.waiting) return undefined;
    const { doc, count } = this.waiting;
    this.waiting = undefined;
    this.doc = doc;
    this.seen = count;
    this.echoes.push(doc);
    return doc;
  }

  /** What to send to the page for this `value`; nothing when the page has it already. */
  offer(value: RichText | undefined): OutsideText | undefined {
    const same = (doc: RichText | undefined) => (value ? dequal(doc, value) : isBlank(doc));
    const exact = value ? this.echoes.indexOf(value) : -1;
    const echo = exact >= 0 ? exact : this.echoes.findIndex(same);
    this.echoes = echo >= 0 ? this.echoes.slice(echo + 1) : [];
    if (echo >= 0 || same(this.doc)) return undefined;
    // The page still has the waiting edits, and sends them again on top of the new text.
    this.waiting = undefined;
    this.doc = value;
    return this.next();
  }

  private next(): OutsideText {
    return { doc: this.waiting?.doc ?? this.doc, revision: ++this.revision, seen: this.seen };
  }
}
