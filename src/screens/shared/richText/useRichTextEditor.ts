import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { PageLostError, type Handlers, type Remote } from '../../../bridge/contracts/channel';
import { EditedText } from '../../../bridge/editedText';
import {
  takesFocus,
  type EditorApp,
  type EditorCommand,
  type EditorKind,
  type EditorPage,
  type EditorStatus,
} from '../../../bridge/contracts/editorContract';
import { showError, showNotice } from '../../../components/feedback/notices';
import { flushDrafts } from '../../../hooks/useDraft';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { RichText } from '../../../domain/richText/richText';
import { useEditorLook, type LookProps } from './useEditorLook';
import { useSpelling } from './useSpelling';

export type EditorProps = LookProps & {
  value: RichText | undefined;
  /** Called after each edit. Opening a text never calls it. */
  onChange: (value: RichText) => void;
};

export interface EditorControl {
  run(command: EditorCommand): void;
  selectedText(): Promise<string>;
}

const IDLE: EditorStatus = {
  focused: false,
  active: [],
  heading: 0,
  alignment: 'left',
  role: null,
  canUndo: false,
  canRedo: false,
};

/** A page that has died starts again by itself, with the text that this side holds. */
function report(error: unknown) {
  if (!(error instanceof PageLostError)) showError(error);
}

/** Runs one editor page. Spread `view` onto a `PageView`. */
export function useRichTextEditor(
  kind: EditorKind,
  { value, onChange, ...appearance }: EditorProps,
  listeners: Partial<Pick<EditorApp, 'measured' | 'fieldPressed'>>,
) {
  const change = useLatestCallback((doc: RichText) => {
    onChange(doc);
    // A last key can arrive after the app has left the foreground, where the autosave's timer stands still.
    if (AppState.currentState === 'background') void flushDrafts();
  });
  const [text] = useState(() => new EditedText(value, change));
  const [page, setPage] = useState<{ remote: Remote<EditorPage>; focus: () => void }>();
  const live = useRef(page);
  const [status, setStatus] = useState(IDLE);
  const look = useEditorLook(appearance);
  const { spelling, handlers: spellingHandlers } = useSpelling();

  useEffect(() => {
    const outside = text.offer(value);
    if (outside) live.current?.remote.setText(outside).catch(report);
  }, [text, value]);
  useEffect(() => void page?.remote.setLook(look).catch(report), [page, look]);
  useEffect(() => void page?.remote.setSpelling(spelling).catch(report), [page, spelling]);

  const control = useMemo<EditorControl>(
    () => ({
      run(command) {
        if (takesFocus(command) && Platform.OS === 'android') page?.focus();
        page?.remote.run(command).catch(report);
      },
      selectedText: async () => (await page?.remote.selectedText().catch(report)) ?? '',
    }),
    [page],
  );

  const handlers: Handlers<EditorApp> = {
    ...spellingHandlers,
    measured: () => undefined,
    fieldPressed: () => undefined,
    ...listeners,
    picturesLeftOut: () => showNotice(t('editor.picturesLeftOut')),
    statusChanged: setStatus,
    edited: edit => text.take(edit),
  };
  const onReady = (started: typeof page) => {
    started?.remote.open({ kind, text: text.start(), look }).catch(report);
    setStatus(IDLE);
    setPage(started);
    live.current = started;
  };
  const view = { page: 'editor', label: look.label, handlers, onReady } as const;
  return { view, control, status, ready: !!page };
}
