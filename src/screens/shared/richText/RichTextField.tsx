import {
  memo,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditorApp, EditorPage, EditorStatus } from '../../../bridge/contracts/editorContract';
import { PageView } from '../../../bridge/PageView';
import { Field, useFieldBox, type FieldProps } from '../../../components/controls/Field';
import { RevealContext } from '../../../components/layout/RevealingScrollView';
import { commonTools } from './commonTools';
import { LinkSheet } from './LinkSheet';
import { Toolbar } from './Toolbar';
import { useRichTextEditor, type EditorControl, type EditorProps } from './useRichTextEditor';

const FIRST_HEIGHT = 104;

/** Kept in sight around the caret: its line, and the toolbar where that is near. */
const AROUND_CARET = { above: 32, below: 130, toolbar: 56 };

type Props = EditorProps & FieldProps & { ref?: Ref<{ focus: () => void }> };

type ToolsProps = { status: EditorStatus; control: EditorControl; onLink: () => void };

const DescriptionToolbar = memo(function Tools({ status, control, onLink }: ToolsProps) {
  const { t } = useTranslation();
  const { toggle, link, undo, redo } = commonTools(t, status, control);
  const tools = [toggle('bulletList'), toggle('bold'), toggle('italic'), link(onLink), undo, redo];
  return <Toolbar rows={[tools]} />;
});

/** A form field for a description: lists, bold, italic and links. It grows with its text. */
export function RichTextField({ hint, error, accessory, ref, ...props }: Props) {
  const [height, setHeight] = useState(FIRST_HEIGHT);
  const [linking, setLinking] = useState(false);
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const { view, control, status } = useRichTextEditor('description', props, {
    measured: ({ height: needed, caret }) => {
      setHeight(needed);
      if (caret === undefined || !frame.current) return reveal();
      const { above, below, toolbar } = AROUND_CARET;
      reveal({
        view: frame.current,
        top: caret - above,
        bottom: Math.min(caret + below, needed + toolbar),
      });
    },
  });
  const box = useFieldBox({ focused: status.focused, error });
  useImperativeHandle(ref, () => ({ focus: () => control.run({ name: 'focus' }) }), [control]);
  const onLink = useCallback(() => setLinking(true), []);
  return (
    <Field label={props.label} hint={hint} error={error} accessory={accessory}>
      <View ref={frame} style={[box, styles.box]}>
        <PageView<EditorPage, EditorApp> {...view} grows style={{ height }} />
        <DescriptionToolbar status={status} control={control} onLink={onLink} />
      </View>
      {linking && (
        <LinkSheet
          href={status.href}
          onDone={command => {
            setLinking(false);
            control.run(command);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // A border that thickened with the focus would rewrap the text.
  box: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden', borderWidth: 1 },
});
