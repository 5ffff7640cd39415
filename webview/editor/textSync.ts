import type { Node } from '@tiptap/pm/model';
import type { EditorState, Transaction } from '@tiptap/pm/state';
import type { EditorEdit, OutsideText } from '../../src/bridge/contracts/editorContract';
import { applyChanges, patchBetween } from './diff';
import { childrenOf } from './tree';

/** Reports every edit to the app at once, and takes texts from it without losing keys that crossed them. */
export class TextSync {
  private count = 0;
  /** The app's tree may be shaped differently from the tidied one here, so the first edit sends everything. */
  private whole = true;
  /** The document after each edit that the app may still name as `seen`. */
  private readonly sent = new Map<number, Node>();

  constructor(
    private known: Node,
    private revision: number,
    private readonly send: (edit: EditorEdit) => Promise<number>,
  ) {
    this.sent.set(0, known);
  }

  report(doc: Node): void {
    if (doc === this.known || doc.eq(this.known)) return;
    const patch = this.whole
      ? { path: [], from: 0, content: childrenOf(doc.content) }
      : patchBetween(this.known, doc);
    const count = ++this.count;
    this.known = doc;
    this.whole = false;
    this.sent.set(count, doc);
    void this.send({ revision: this.revision, count, patch }).then(seen => {
      for (const earlier of this.sent.keys()) if (earlier < seen) this.sent.delete(earlier);
    });
  }

  /** The transaction that brings in an outside text. Call `report` once it is applied. */
  receive(
    state: EditorState,
    doc: Node,
    { revision, seen }: Omit<OutsideText, 'doc'>,
  ): Transaction {
    const { tr } = state;
    applyChanges(tr, this.sent.get(seen) ?? state.doc, doc);
    this.sent.set(seen, doc);
    this.known = doc;
    this.revision = revision;
    this.whole = true;
    return tr.setMeta('addToHistory', false).setMeta('preventAutolink', true);
  }
}
