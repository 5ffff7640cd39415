import { Editor, getSchema } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';
import type { Remote } from '../../src/bridge/contracts/channel';
import type {
  EditorApp,
  EditorKind,
  EditorLook,
  OutsideText,
  Spelling,
} from '../../src/bridge/contracts/editorContract';
import { statusOf } from './commands';
import { extensionsFor } from './extensions';
import { pressedField } from './fields';
import { showLook } from './look';
import { pasteProps } from './paste';
import { deviceSpelling, spellingKey } from './spelling';
import { TextSync } from './textSync';
import { documentOf, treeOf } from './tree';

/** Passes a value on only when it differs from the last. */
function onlyChanges<Value>(send: (value: Value) => unknown) {
  let last: string | undefined;
  return (value: Value) => {
    const now = JSON.stringify(value);
    if (now !== last) send(value);
    last = now;
  };
}

/** One open text: the editor, and what it tells the app. */
export class Session {
  readonly editor: Editor;
  private readonly sync: TextSync;
  private browserChecks = false;

  constructor(
    private readonly app: Remote<EditorApp>,
    private readonly kind: EditorKind,
    text: OutsideText,
    private look: EditorLook,
  ) {
    showLook(kind, look);
    const extensions = extensionsFor(kind, look.notice);
    const element = document.createElement('main');
    this.editor = new Editor({
      element,
      extensions,
      content: treeOf(documentOf(getSchema(extensions), text.doc, kind)),
      enableInputRules: ['bulletList'],
      enablePasteRules: ['link'],
      enableCoreExtensions: { delete: false },
      editorProps: {
        ...pasteProps(kind, () => void app.picturesLeftOut()),
        scrollMargin: 24,
        scrollThreshold: 8,
      },
    });
    this.sync = new TextSync(this.editor.state.doc, text.revision, edit => app.edited(edit));
    this.showAttributes();
    // Last, or each step above would lay the whole text out again.
    document.body.append(element);
    this.watch();
  }

  setText({ doc, ...version }: OutsideText): void {
    const { state, view, schema } = this.editor;
    view.dispatch(this.sync.receive(state, documentOf(schema, doc, this.kind), version));
    this.sync.report(this.editor.state.doc);
  }

  setLook(look: EditorLook): void {
    this.look = look;
    showLook(this.kind, look);
    this.showAttributes();
  }

  setSpelling(spelling: Spelling): void {
    this.browserChecks = spelling.by === 'browser';
    this.showAttributes();
    this.editor.unregisterPlugin(spellingKey);
    if (spelling.by === 'device')
      this.editor.registerPlugin(deviceSpelling(spelling.language, this.app));
  }

  private showAttributes() {
    const { editorProps } = this.editor.options;
    const attributes = ({ doc }: Editor['state']) => ({
      role: 'textbox',
      'aria-multiline': 'true',
      'aria-label': this.look.label,
      spellcheck: String(this.browserChecks),
      autocorrect: 'on',
      autocapitalize: 'sentences',
      class: doc.content.size === 2 && !doc.firstChild?.attrs.role ? 'empty' : '',
    });
    this.editor.setOptions({ editorProps: { ...editorProps, attributes } });
  }

  private watch() {
    const { editor, app } = this;
    const sendStatus = onlyChanges(app.statusChanged);
    editor.on('transaction', () => {
      this.sync.report(editor.state.doc);
      sendStatus(statusOf(editor));
    });
    // A tap on a link puts the caret in it; the page goes nowhere.
    editor.view.dom.addEventListener('click', event => {
      if ((event.target as Element).closest('a')) event.preventDefault();
      const pressed = pressedField(editor.view, event.target as Element);
      if (pressed) void app.fieldPressed(pressed);
    });
    // The window shrinks when the keyboard rises.
    window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
    if (this.kind === 'description') this.watchSize();
    if (window.parent !== window) this.takeFrameFocus();
  }

  /** In a browser, a sheet that closes gives the focus back to the frame, not to the text in it. */
  private takeFrameFocus() {
    const take = () =>
      setTimeout(() => {
        if (document.hasFocus() && document.activeElement === document.body)
          this.editor.view.focus();
      });
    window.addEventListener('focus', take);
    this.editor.on('blur', take);
  }

  private watchSize() {
    const { editor } = this;
    const sendSize = onlyChanges(this.app.measured);
    const measure = () => {
      const { top, height } = editor.view.dom.getBoundingClientRect();
      const caret = editor.isFocused
        ? Math.round(editor.view.coordsAtPos(editor.state.selection.head).bottom - top)
        : undefined;
      sendSize({ height: Math.ceil(height), caret });
    };
    new ResizeObserver(measure).observe(editor.view.dom);
    editor.on('transaction', measure);
    // Until the app has made room for a new line, the page scrolls to show it.
    window.addEventListener('resize', () => window.scrollTo(0, 0));
    editor.view.dispatch(editor.state.tr.setSelection(Selection.atEnd(editor.state.doc)));
  }
}
