import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorCommand, EditorStatus } from '../../../bridge/contracts/editorContract';
import { choose, type Choice } from '../../../components/overlays/prompts';
import { LETTER_ROLES } from '../../../domain/letters/letterRoles';
import { ALIGNMENTS, HEADING_LEVELS } from '../../../domain/richText/tidyNodes';
import { commonTools } from './commonTools';
import type { ToolProps } from './Tool';
import { Toolbar } from './Toolbar';
import type { EditorControl } from './useRichTextEditor';

export type LetterSheet = 'link' | 'table' | 'field';

type Props = { status: EditorStatus; control: EditorControl; onOpen: (sheet: LetterSheet) => void };

export const LetterToolbar = memo(function Tools({ status, control, onOpen }: Props) {
  const { t } = useTranslation();
  const { toggle, link, undo, redo } = commonTools(t, status, control);
  const menu = (label: string, sign: ToolProps['sign'], choices: Choice<EditorCommand>[]) => ({
    label,
    sign,
    onPress: () =>
      void choose(label, choices).then(command => control.run(command ?? { name: 'focus' })),
  });
  const style = menu(
    t('editor.textStyle'),
    { letters: status.heading ? `H${status.heading}` : 'Aa' },
    ([0, ...HEADING_LEVELS] as const).map(level => ({
      label: level ? t('editor.heading', { level }) : t('editor.paragraph'),
      selected: level === status.heading,
      value: { name: 'heading', level },
    })),
  );
  const align = menu(
    t('editor.alignment'),
    { lines: status.alignment },
    ALIGNMENTS.map(alignment => ({
      label: t(`editor.align.${alignment}`),
      selected: alignment === status.alignment,
      value: { name: 'align', alignment },
    })),
  );
  const part = menu(
    t('editor.part'),
    { icon: 'mail-outline' },
    [null, ...LETTER_ROLES].map(role => ({
      label: t(`editor.role.${role ?? 'body'}`),
      selected: role === status.role,
      value: { name: 'role', role },
    })),
  );
  const table: ToolProps = {
    label: t(status.table ? 'editor.tableOptions' : 'editor.insertTable'),
    sign: { icon: status.table ? 'grid' : 'grid-outline' },
    onPress: () => (status.table ? onOpen('table') : control.run({ name: 'insertTable' })),
  };
  const field = {
    label: t('editor.insertField'),
    sign: { letters: '{ }' },
    onPress: () => onOpen('field'),
  };
  const pageBreak: ToolProps = {
    label: t('editor.pageBreak'),
    sign: { icon: 'documents-outline' },
    onPress: () => control.run({ name: 'pageBreak' }),
  };
  return (
    <Toolbar
      rows={[
        [
          style,
          ...(['bold', 'italic', 'underline', 'bulletList', 'orderedList'] as const).map(toggle),
          align,
        ],
        [field, table, link(() => onOpen('link')), part, pageBreak, undo, redo],
      ]}
    />
  );
});
