import { useNavigation } from '@react-navigation/native';
import { memo, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/layout/Icon';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Text } from '../../../components/layout/Text';
import type { EditedEntry } from '../../../db/repositories/entries';
import { calendarDay } from '../../../domain/dates/calendarDate';
import type { Resume } from '../../../domain/records/resume';
import { review, type Advice } from '../../../domain/resume/advice';
import type { Navigation } from '../../../navigation/types';
import { radius, size, space, useColors } from '../../../theme';
import { PageFillContext, useResumeEditor } from './editorContext';
import { useEntryActions } from './useEntryActions';
import { useEntryText } from './useEntryText';

/** The rest is a press away, so that the sections stay on the first screen. */
const SHOWN_AT_FIRST = 2;

type Props = Pick<Resume, 'personal' | 'hiddenFields' | 'hiddenSections'> & {
  entries: EditedEntry[];
};

function Completeness({ personal, hiddenFields, hiddenSections, entries }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<Navigation>();
  const actions = useEntryActions();
  const text = useEntryText();
  const { resumeId } = useResumeEditor();
  const pages = useContext(PageFillContext);
  const [all, setAll] = useState(false);
  const { done, advice } = useMemo(() => {
    const today = calendarDay(Date.now());
    return review({ personal, hiddenFields, hiddenSections }, entries, today, pages);
  }, [personal, hiddenFields, hiddenSections, entries, pages]);

  function follow(item: Advice) {
    if ('personal' in item) navigation.navigate('PersonalForm', { focus: item.personal });
    else if ('section' in item) actions.add(item.section);
    else if ('entry' in item) actions.open(item.entry, item.field);
    else navigation.navigate('ResumePreview', { id: resumeId });
  }

  const rest = advice.length - SHOWN_AT_FIRST;
  return (
    <Card style={advice.length > 0 && styles.advising}>
      <View style={styles.line}>
        <Text role="heading" aria-level={2} variant="label" style={styles.text}>
          {advice.length > 0 ? t('advice.heading') : t('advice.complete')}
        </Text>
        <Text variant="card" tone="brandText">
          {t('advice.percent', { percent: Math.round(done * 100) })}
        </Text>
      </View>
      <View style={styles.bar}>
        <ProgressBar label={t('advice.heading')} fraction={done} />
      </View>
      {(all || rest < 2 ? advice : advice.slice(0, SHOWN_AT_FIRST)).map((item, index) => {
        const name = 'entry' in item ? text.name(item.entry) : '';
        const label = t(`advice.item.${item.kind}`, { name });
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={label}
            onPress={() => follow(item)}
            style={({ pressed }) => [
              styles.line,
              styles.item,
              pressed && { backgroundColor: colors.recessed },
            ]}
          >
            <Icon name="bulb-outline" size={18} color={colors.brandText} />
            <Text style={styles.text}>{label}</Text>
            <Icon name="chevron-forward" size={18} color={colors.quiet} />
          </Pressable>
        );
      })}
      {rest >= 2 && (
        <Button
          kind="plain"
          label={all ? t('advice.fewer') : t('advice.more', { number: rest })}
          onPress={() => setAll(!all)}
          style={styles.item}
        />
      )}
    </Card>
  );
}

export const CompletenessCard = memo(Completeness);

const styles = StyleSheet.create({
  advising: { paddingBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  bar: { marginTop: space.sm, marginBottom: space.xs },
  item: {
    minHeight: size.touch,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.button,
  },
});
