import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import type { EditorStatus, Toggle } from '../../../bridge/contracts/editorContract';
import { fonts } from '../../../theme';
import type { ToolProps } from './Tool';
import type { EditorControl } from './useRichTextEditor';

const SIGNS: Record<Toggle, ToolProps['sign']> = {
  bold: { letters: 'B', style: { fontFamily: fonts.bold } },
  italic: {
    letters: 'I',
    style: {
      fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
      fontStyle: 'italic',
      fontSize: 18,
    },
  },
  underline: {
    letters: 'U',
    style: { fontFamily: fonts.regular, textDecorationLine: 'underline' },
  },
  bulletList: { icon: 'list' },
  orderedList: { letters: '1.' },
};

/** The tools that descriptions and letters share. */
export function commonTools(t: TFunction, status: EditorStatus, { run }: EditorControl) {
  return {
    toggle: (name: Toggle): ToolProps => ({
      label: t(`editor.toggle.${name}`),
      sign: SIGNS[name],
      active: status.active.includes(name),
      onPress: () => run({ name }),
    }),
    link: (onPress: () => void): ToolProps => ({
      label: t('editor.link'),
      sign: { icon: 'link-outline' },
      active: status.href !== undefined,
      onPress,
    }),
    undo: {
      label: t('editor.undo'),
      sign: { icon: 'arrow-undo-outline' },
      disabled: !status.canUndo,
      onPress: () => run({ name: 'undo' }),
    } satisfies ToolProps,
    redo: {
      label: t('editor.redo'),
      sign: { icon: 'arrow-redo-outline' },
      disabled: !status.canRedo,
      onPress: () => run({ name: 'redo' }),
    } satisfies ToolProps,
  };
}
