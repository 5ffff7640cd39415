import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { EditorLook } from '../../../bridge/contracts/editorContract';
import { languageOf } from '../../../domain/language';
import { LETTER_ROLES } from '../../../domain/letters/letterRoles';
import { MAX_FONT_SCALE, useColors } from '../../../theme';

export type LookProps = {
  /** The accessible name of the text. */
  label: string;
  placeholder?: string;
  /** The text's language tag, where it is not the interface's. */
  language?: string;
};

export function useEditorLook({ label, placeholder = '', language }: LookProps): EditorLook {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(() => {
    const { card, text, quiet, brandText, tinted, hairline, error } = colors;
    return {
      label,
      placeholder,
      language: languageOf(language ?? i18n.language),
      fontScale,
      colors: { card, text, quiet, brand: brandText, tinted, hairline, error },
      roleLabels: Object.fromEntries(LETTER_ROLES.map(role => [role, t(`editor.role.${role}`)])),
      pageBreak: t('editor.pageBreak'),
      notice: t('editor.scannedPage', { page: '{page}' }),
    };
  }, [label, placeholder, language, fontScale, colors, t, i18n]);
}
