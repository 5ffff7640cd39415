import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { choose } from '../../../components/overlays/prompts';
import { Row } from '../../../components/controls/Row';
import { TextField } from '../../../components/controls/TextField';
import { LANGUAGE_CHOICES, LANGUAGE_NAMES, type Language } from '../../../domain/language';
import { withLanguage } from '../../../domain/resume/format';
import { describeInvalid } from '../../../i18n/describeError';
import { space } from '../../../theme';
import { nextKey } from '../form/textFields';
import { useResumeEditor } from './editorContext';
import { SectionCard } from './SectionCard';
import type { ReadyResume } from './useResumeDraft';

type Props = { draft: ReadyResume; language: Language; titleRef: Ref<TextInput> };

/** What belongs to the résumé as a whole: its title, target position and language. */
export function DetailsSection({ draft, language, titleRef }: Props) {
  const { t } = useTranslation();
  const { isNew } = useResumeEditor();
  const { title, targetPosition } = draft.value;
  const error = describeInvalid(draft.errors.title);
  const [expanded, setExpanded] = useState(!!isNew);
  // Once the user has moved on to a form, the sections matter more than these fields.
  useFocusEffect(useCallback(() => () => setExpanded(false), []));
  const position = useRef<TextInput>(null);

  async function chooseLanguage() {
    const chosen = await choose(
      t('resume.language'),
      LANGUAGE_CHOICES.map(choice => ({ ...choice, selected: choice.value === language })),
    );
    if (chosen) draft.update(withLanguage(draft.value, chosen));
  }

  return (
    <SectionCard
      icon="document-text-outline"
      title={t('resume.details')}
      summary={
        error
          ? t('resume.unfinishedField', { name: t('resume.title') })
          : [targetPosition.trim(), LANGUAGE_NAMES[language]].filter(Boolean).join(' · ')
      }
      flawed={!!error}
      expanded={expanded || !!error}
      onToggle={() => setExpanded(!expanded)}
    >
      <View style={styles.fields}>
        <TextField
          {...nextKey(() => position.current?.focus())}
          ref={titleRef}
          onFocus={() => setExpanded(true)}
          label={t('resume.title')}
          hint={t('resume.titleHint')}
          error={error}
          selectTextOnFocus={title === t('resume.defaultTitle')}
          value={title}
          onChangeText={text => draft.type('title', text)}
          onFinish={() => draft.finish('title')}
        />
        <TextField
          {...nextKey(undefined)}
          ref={position}
          label={t('resume.targetPosition')}
          value={targetPosition}
          onChangeText={text => draft.update({ targetPosition: text })}
        />
      </View>
      <Row
        chevron
        label={t('resume.language')}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => void chooseLanguage()}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: 12 },
});
