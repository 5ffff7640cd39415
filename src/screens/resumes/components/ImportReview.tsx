import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/layout/Text';
import type { ImportedResume } from '../../../importers/jsonResume/importJsonResume';
import { OTHER_SECTIONS, SECTION_KEYS } from '../../../documents/jsonResume/parts';
import type { Leftover } from '../../../documents/jsonResume/source';
import { defaultHeading } from '../../../documents/resume/wording';
import { LANGUAGE_NAMES } from '../../../domain/language';
import { SECTIONS } from '../../../domain/records/entry';
import { truncate } from '../../../domain/text';
import { useSetting } from '../../../redux/settings';
import { radius, sectionColors, space, useColors } from '../../../theme';

const REASONS = ['unreadable', 'ambiguous', 'beforeStart', 'notFetched', 'noPlace'] as const;
const NAMED_PARTS = ['basics', ...OTHER_SECTIONS] as const;
const BATCH = 30;
const MAX_PATH_LENGTH = 100;

function Counts({ entries }: Pick<ImportedResume, 'entries'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useSetting('uiLanguage');
  if (entries.length === 0) return <Notice message={t('jsonResume.noEntries')} />;
  return (
    <View style={[styles.counts, { backgroundColor: colors.page }]}>
      {SECTIONS.map(section => {
        const own = entries.filter(entry => entry.section === section);
        const count = new Set(own.flatMap(({ group }) => group ?? [])).size;
        return own.length === 0 ? null : (
          <View key={section} accessible style={styles.count}>
            <View style={[styles.dot, { backgroundColor: sectionColors[section] }]} />
            <Text style={styles.fill}>{defaultHeading(section, language)}</Text>
            <Text variant="label">
              {count > 0 ? t('jsonResume.groups', { skills: own.length, count }) : own.length}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function LeftOut({ title, leftovers }: { title: string; leftovers: Leftover[] }) {
  const { t } = useTranslation();
  const language = useSetting('uiLanguage');
  const { status } = useColors();
  const [shown, setShown] = useState(BATCH);
  const placeOf = ([key, ...rest]: Leftover['path']) => {
    const section = SECTIONS.find(name => SECTION_KEYS[name] === key);
    const part = NAMED_PARTS.find(name => name === key);
    const first = section
      ? defaultHeading(section, language)
      : part
        ? t(`jsonResume.part.${part}`)
        : key;
    return truncate([first, ...rest].join(' › '), MAX_PATH_LENGTH);
  };
  if (leftovers.length === 0) return null;
  const ink = { color: status.interview.text };
  return (
    <Notice kind="warning" message={title}>
      {leftovers.slice(0, shown).map(({ path, text }, index) => (
        <View key={index} accessible>
          <Text variant="badge" style={ink}>
            {placeOf(path)}
          </Text>
          <Text variant="meta" style={ink}>
            {text}
          </Text>
        </View>
      ))}
      {leftovers.length > shown && (
        <Button
          kind="tinted"
          label={t('jsonResume.showMore', { left: leftovers.length - shown })}
          onPress={() => setShown(shown + BATCH)}
        />
      )}
    </Notice>
  );
}

export function ImportReview({
  imported: { resume, entries, leftovers },
}: {
  imported: ImportedResume;
}) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text variant="card">{resume.title}</Text>
        {resume.language && (
          <Text tone="quiet">
            {t('jsonResume.language', { language: LANGUAGE_NAMES[resume.language] })}
          </Text>
        )}
      </View>
      <Counts entries={entries} />
      {leftovers.length === 0 && <Notice kind="success" message={t('jsonResume.complete')} />}
      {REASONS.map(reason => (
        <LeftOut
          key={reason}
          title={t(`jsonResume.left.${reason}`)}
          leftovers={leftovers.filter(leftover => leftover.reason === reason)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { borderRadius: radius.card, padding: 12, gap: space.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  fill: { flex: 1 },
});
