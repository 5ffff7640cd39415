import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/layout/Text';
import { useDates } from '../../../hooks/useDates';
import type { Language } from '../../../domain/language';
import type { PersonalField } from '../../../domain/records/resume';
import { isFilled, toggled } from '../../../domain/resume/content';
import { plainText } from '../../../domain/richText/richText';
import { describeInvalid } from '../../../i18n/describeError';
import type { Navigation } from '../../../navigation/types';
import { sectionColors, space } from '../../../theme';
import { personalFields } from '../form/personalFields';
import { BlockRow, VisibilityButton } from './BlockRow';
import { HeadingSheet } from '../sections/HeadingSheet';
import { SectionCard } from './SectionCard';
import type { ReadyResume } from './useResumeDraft';

export function PersonalSection({ draft, language }: { draft: ReadyResume; language: Language }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation<Navigation>();
  const [expanded, setExpanded] = useState(false);
  const [renaming, setRenaming] = useState(false);
  const { personal, hiddenFields } = draft.value;
  const filled = personalFields(language).filter(({ name }) => isFilled(personal[name]));
  const errorOf = (name: PersonalField) => describeInvalid(draft.errors[`personal.${name}`]);
  const flawed = filled.find(({ name }) => errorOf(name));
  const open = (focus?: string) => navigation.navigate('PersonalForm', { focus });

  function shown(name: PersonalField) {
    if (name === 'birthDate') return dates.calendar(personal.birthDate ?? '');
    if (name === 'summary') return plainText(personal.summary).replace(/\s+/g, ' ');
    if (name === 'links') return personal.links?.map(link => link.label || link.url).join(', ');
    return personal[name];
  }

  return (
    <SectionCard
      icon="person-outline"
      color={sectionColors.personal}
      title={t('section.personal')}
      summary={
        flawed
          ? t('resume.unfinishedField', { name: t(flawed.label) })
          : [personal.email, personal.phone, personal.city].filter(isFilled).join(' · ') ||
            t('section.empty.personal')
      }
      flawed={!!flawed}
      expanded={expanded}
      onToggle={() => setExpanded(!expanded)}
      badge={{
        icon: 'create-outline',
        label: t('personal.edit'),
        onPress: () => open(filled.length === 0 ? 'fullName' : flawed?.name),
      }}
    >
      {filled.length === 0 && (
        <Text tone="quiet" style={styles.empty}>
          {t('personal.emptyHint')}
        </Text>
      )}
      {filled.map(({ name, label }) => {
        const hidden = !!hiddenFields?.includes(name);
        return (
          <BlockRow
            key={name}
            title={t(label)}
            details={[[hidden && t('resume.hidden'), shown(name)].filter(Boolean).join(' · ')]}
            hidden={hidden}
            flawed={!!errorOf(name)}
            onPress={() => open(name)}
          >
            <VisibilityButton
              name={t(label)}
              hidden={hidden}
              onPress={() => draft.update({ hiddenFields: toggled(hiddenFields, name) })}
            />
          </BlockRow>
        );
      })}
      {isFilled(personal.summary) && (
        <Button
          kind="plain"
          icon="text"
          label={t('personal.renameSummary')}
          onPress={() => setRenaming(true)}
        />
      )}
      {renaming && <HeadingSheet id="summary" onClose={() => setRenaming(false)} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ empty: { paddingHorizontal: space.md, paddingVertical: 12 } });
