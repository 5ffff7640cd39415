import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  EditorApp,
  EditorCommand,
  EditorPage,
} from '../../../bridge/contracts/editorContract';
import { PageView } from '../../../bridge/PageView';
import { Loading } from '../../../components/feedback/LoadState';
import type { Language } from '../../../domain/language';
import { listFields, type TemplateField } from '../../../domain/letters/fields';
import type { RichText } from '../../../domain/richText/richText';
import { useColors } from '../../../theme';
import { InsertFieldSheet } from '../../letters/templates/fields/InsertFieldSheet';
import { useFieldEditing } from '../../letters/templates/fields/useFieldEditing';
import { LetterToolbar, type LetterSheet } from './LetterToolbar';
import { LinkSheet } from './LinkSheet';
import { TableSheet } from './TableSheet';
import { useOtherPlaces } from './useOtherPlaces';
import { useRichTextEditor, type EditorProps } from './useRichTextEditor';

type Props = Pick<EditorProps, 'onChange'> & {
  language: Language;
  value: RichText;
  /** Takes a text that was changed outside the editor, and passes it back as `value`. */
  onRewrite: (value: RichText) => void;
  onFocusChange?: (focused: boolean) => void;
  /** Offered in the field picker beside those that the text has. */
  suggestedFields?: readonly TemplateField[];
};

/** The text of a letter or template. It fills its parent and scrolls, with its toolbar at the foot. */
export function LetterBodyEditor({
  suggestedFields = [],
  onRewrite,
  onFocusChange,
  ...props
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [sheet, setSheet] = useState<{ name: LetterSheet; selected: string }>();
  const otherPlaces = useOtherPlaces(onRewrite);
  // `value` follows the keys only after a pause, and a sheet must not rewrite the text from before them.
  const typed = useRef<{ over: RichText; body: RichText }>(undefined);
  if (typed.current?.over !== props.value) typed.current = undefined;
  const latest = typed.current?.body ?? props.value;
  const editing = useFieldEditing({
    body: latest,
    language: props.language,
    onChange: onRewrite,
  });
  const { view, control, status, ready } = useRichTextEditor(
    'letter',
    {
      ...props,
      onChange(body) {
        typed.current = { over: props.value, body };
        props.onChange(body);
        otherPlaces.edited(body);
      },
      label: t('editor.letterText'),
      placeholder: t('editor.letterPlaceholder'),
    },
    { fieldPressed: editing.open },
  );
  useEffect(() => onFocusChange?.(status.focused), [onFocusChange, status.focused]);
  const onOpen = useCallback(
    (name: LetterSheet) =>
      void control.selectedText().then(selected => setSheet({ name, selected })),
    [control],
  );
  const onDone = (command: EditorCommand) => {
    setSheet(undefined);
    if (command.name === 'field' && command.field.kind !== 'switch')
      otherPlaces.expect(sheet?.selected ?? '', command.field);
    control.run(command);
  };
  return (
    <View style={[styles.editor, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
      <View style={styles.fill}>
        <PageView<EditorPage, EditorApp> {...view} style={styles.fill} />
        {!ready && (
          <View style={StyleSheet.absoluteFill}>
            <Loading />
          </View>
        )}
      </View>
      <LetterToolbar status={status} control={control} onOpen={onOpen} />
      {sheet?.name === 'link' && <LinkSheet href={status.href} onDone={onDone} />}
      {sheet?.name === 'field' && (
        <InsertFieldSheet
          language={props.language}
          selected={sheet.selected}
          used={listFields(latest)}
          suggested={suggestedFields}
          onDone={onDone}
        />
      )}
      {otherPlaces.sheet}
      {editing.sheet}
      {sheet?.name === 'table' && status.table && (
        <TableSheet
          table={status.table}
          onBorder={border => control.run({ name: 'border', border })}
          onDone={onDone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, borderTopWidth: 1 },
  fill: { flex: 1 },
});
