import type { EditorApp, EditorPage } from '../../src/bridge/contracts/editorContract';
import { connect } from '../shared/connect';
import { runCommand } from './commands';
import { Session } from './session';

let session: Session | undefined;

const app = connect<EditorPage, EditorApp>({
  open({ kind, text, look }) {
    session ??= new Session(app, kind, text, look);
  },
  setText: text => session?.setText(text),
  setLook: look => session?.setLook(look),
  setSpelling: spelling => session?.setSpelling(spelling),
  run: command => session && runCommand(session.editor, command),
  selectedText() {
    const state = session?.editor.state;
    return state?.doc.textBetween(state.selection.from, state.selection.to, ' ', ' ') ?? '';
  },
});
