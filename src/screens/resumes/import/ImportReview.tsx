import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipField } from '../../../components/controls/ChipField';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/layout/Text';
import { defaultHeading } from '../../../documents/resume/wording';
import { LANGUAGE_CHOICES } from '../../../domain/language';
import { sectionsOf } from '../../../domain/resume/sections';
import type { ImportedResume } from '../../../importers/resume/importedResume';
import { useSetting } from '../../../redux/settings';
import { radius, sectionColors, space, useColors } from '../../../theme';
import { Leftovers } from './Leftovers';
import { Remarks } from './Remarks';
import type { ReviewProps } from './reviewProps';

function Counts({ resume, entries }: ImportedResume) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useSetting('uiLanguage');
  if (entries.length === 0) return <Notice message={t('review.noEntries')} />;
  return (
    <View style={[styles.counts, { backgroundColor: colors.page }]}>
      {sectionsOf(resume, entries).map(({ id, kind, heading }) => {
        const own = entries.filter(entry => entry.section === id);
        const count = new Set(own.flatMap(({ group }) => group ?? [])).size;
        return own.length === 0 ? null : (
          <View key={id} accessible style={styles.count}>
            <View style={[styles.dot, { backgroundColor: sectionColors[kind] }]} />
            <Text style={styles.fill}>{heading ?? defaultHeading(kind, language)}</Text>
            <Text variant="label">
              {count > 0 ? t('review.groups', { skills: own.length, count }) : own.length}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function ImportReview({ title, ...review }: ReviewProps & { title: string }) {
  const { t } = useTranslation();
  const { imported, decisions, onChange } = review;
  return (
    <>
      <Text variant="card">{title}</Text>
      <Counts {...imported} />
      <ChipField
        label={t('resume.language')}
        hint={t('review.languageHint')}
        options={LANGUAGE_CHOICES}
        value={decisions.language}
        onChange={language => onChange({ ...decisions, language })}
      />
      {imported.leftovers.length + imported.remarks.length === 0 && (
        <Notice kind="success" message={t('review.complete')} />
      )}
      <Remarks {...review} />
      <Leftovers {...review} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { borderRadius: radius.card, padding: 12, gap: space.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  fill: { flex: 1 },
});
