import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { useIsLow, useKeyboardTop } from '../../../components/layout/keyboard';
import { LaterNotice } from '../../../components/feedback/LaterNotice';
import { Notice } from '../../../components/feedback/Notice';
import { TextField, type TextFieldProps } from '../../../components/controls/TextField';
import { knownFields } from '../../../domain/letters/fields/knownFields';
import { space } from '../../../theme';
import { LetterBodyEditor } from '../../shared/richText/LetterBodyEditor';
import type { Writing } from '../writing';
import { BesidePreview } from './LivePreview';
import { PageSheet } from './PageSheet';

type Props = {
  value: Writing;
  onChange: (patch: Partial<Writing>) => void;
  /** Takes the text after each key. */
  onType: (patch: Pick<Writing, 'body'>) => void;
  name: TextFieldProps;
  /** Chips beside the one for the page layout. */
  chips: ReactNode;
  /** Given for a conflict copy: makes it an ordinary record. */
  onKeepCopy?: () => void;
  /** Notices above the text. */
  children?: ReactNode;
};

/** The editor of a letter or a template: its name, its page and its text. */
export function WritingEditor(props: Props) {
  const { value, onChange, onType, name, chips, onKeepCopy, children } = props;
  const { t } = useTranslation();
  const [choosingPage, setChoosingPage] = useState(false);
  const [naming, setNaming] = useState(false);
  const [inText, setInText] = useState(false);
  // A browser tells of its keyboard only by a lower window.
  const squeezed = useIsLow() && Platform.OS === 'web' && inText;
  const writing = (useKeyboardTop() !== undefined || squeezed) && !naming;
  const suggestedFields = useMemo(() => knownFields(value.language), [value.language]);
  return (
    <BesidePreview writing={value}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.above, writing && styles.hidden]}
        contentContainerStyle={styles.details}
      >
        <TextField {...name} onFocus={() => setNaming(true)} onBlur={() => setNaming(false)} />
        <ChipRow scroll label={t('common.actionsFor', { name: name.value })}>
          <Chip
            icon="options-outline"
            label={t('page.title')}
            onPress={() => setChoosingPage(true)}
          />
          {chips}
        </ChipRow>
        {onKeepCopy && (
          <Notice message={t('letters.conflictHint')}>
            <Button kind="tinted" label={t('letters.keepCopy')} onPress={onKeepCopy} />
          </Notice>
        )}
        <LaterNotice contents={{ letters: [value] }} />
        {children}
      </ScrollView>
      <LetterBodyEditor
        value={value.body}
        onChange={body => onType({ body })}
        onRewrite={body => onChange({ body })}
        onFocusChange={setInText}
        language={value.language}
        suggestedFields={suggestedFields}
      />
      {choosingPage && (
        <PageSheet value={value} onChange={onChange} onClose={() => setChoosingPage(false)} />
      )}
    </BesidePreview>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 0, maxHeight: '55%' },
  details: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  // A phone's keyboard leaves room for the text only. `display: 'none'` would also close a sheet among the notices.
  hidden: { maxHeight: 0 },
});
