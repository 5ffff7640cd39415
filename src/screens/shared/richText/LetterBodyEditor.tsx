import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  EditorApp,
  EditorCommand,
  EditorPage,
} from '../../../bridge/contracts/editorContract';
import { PageView } from '../../../bridge/PageView';
import { Loading } from '../../../components/feedback/LoadState';
import { listFields, type TemplateField } from '../../../domain/letters/fields';
import type { RichText } from '../../../domain/richText/richText';
import { useColors } from '../../../theme';
import { FieldSheet } from './FieldSheet';
import { LetterToolbar, type LetterSheet } from './LetterToolbar';
import { LinkSheet } from './LinkSheet';
import { TableSheet } from './TableSheet';
import { useRichTextEditor, type EditorProps } from './useRichTextEditor';

type Props = Pick<EditorProps, 'onChange' | 'language'> & {
  value: RichText;
  /** Offered in the field picker beside those that the text has. */
  suggestedFields?: readonly TemplateField[];
};

/** The text of a letter or template. It fills its parent and scrolls, with its toolbar at the foot. */
export function LetterBodyEditor({ suggestedFields = [], ...props }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [sheet, setSheet] = useState<{ name: LetterSheet; selected: string }>();
  const { view, control, status, ready } = useRichTextEditor('letter', {
    ...props,
    label: t('editor.letterText'),
    placeholder: t('editor.letterPlaceholder'),
  });
  const onOpen = useCallback(
    (name: LetterSheet) =>
      void control.selectedText().then(selected => setSheet({ name, selected })),
    [control],
  );
  const onDone = (command: EditorCommand) => {
    setSheet(undefined);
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
        <FieldSheet
          selected={sheet.selected}
          used={listFields(props.value)}
          suggested={suggestedFields}
          onDone={onDone}
        />
      )}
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
