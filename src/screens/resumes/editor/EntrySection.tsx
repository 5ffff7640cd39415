import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import type { IconName } from '../../../components/layout/Icon';
import { showMenu } from '../../../components/overlays/prompts';
import type { RowProps } from '../../../components/controls/Row';
import { Text } from '../../../components/layout/Text';
import type { Draft } from '../../../hooks/useDraft';
import type { EditedEntry } from '../../../db/repositories/entries';
import type { Section } from '../../../domain/records/entry';
import { toggled } from '../../../domain/resume/content';
import { sectionColors, space } from '../../../theme';
import { isDated } from '../form/entryFields';
import { CopyEntriesSheet } from './CopyEntriesSheet';
import { EntryList, ListStandIn } from './EntryList';
import { HeadingSheet } from './HeadingSheet';
import { SectionCard } from './SectionCard';
import { useEntryActions } from './useEntryActions';
import { useEntryText } from './useEntryText';

const ICONS: Record<Section, IconName> = {
  experience: 'briefcase-outline',
  education: 'school-outline',
  skill: 'construct-outline',
  language: 'language-outline',
  project: 'rocket-outline',
  certification: 'ribbon-outline',
};

/** More names than this do not fit on the summary's line. */
const NAMED = 12;

type Props = {
  section: Section;
  entries: EditedEntry[];
  /** The printed heading, where the user has chosen one. */
  heading?: string;
  hidden: boolean;
  update: Draft<'resumes'>['update'];
};

function Block({ section, entries, heading, hidden, update }: Props) {
  const { t } = useTranslation();
  const actions = useEntryActions();
  const text = useEntryText();
  const [expanded, setExpanded] = useState(false);
  const [sheet, setSheet] = useState<'heading' | 'copy'>();
  const title = t(`section.${section}`);
  const unfinished = entries.filter(entry => entry.unfinished).length;
  const names = entries.slice(0, NAMED).map(({ value }) => text.name(value));
  const summary = [
    hidden && t('resume.hidden'),
    heading?.trim() && t('resume.printedAs', { name: heading }),
    names.join(', ') || t('resume.nothingYet'),
  ];

  const sort: RowProps = {
    label: t('resume.sortByDate'),
    icon: 'swap-vertical',
    disabled: entries.length < 2,
    onPress: () => actions.sortByDate(section),
  };
  const openMenu = () =>
    showMenu(title, [
      ...(isDated(section) ? [sort] : []),
      { label: t('resume.renameHeading'), icon: 'text', onPress: () => setSheet('heading') },
      { label: t('resume.copyFrom'), icon: 'copy-outline', onPress: () => setSheet('copy') },
      {
        label: hidden ? t('resume.showSection') : t('resume.hideSection'),
        icon: hidden ? 'eye-outline' : 'eye-off-outline',
        onPress: () =>
          update(({ hiddenSections }) => ({ hiddenSections: toggled(hiddenSections, section) })),
      },
    ]);

  return (
    <View>
      <SectionCard
        icon={ICONS[section]}
        color={sectionColors[section]}
        title={title}
        summary={
          unfinished > 0
            ? t('resume.unfinished', { count: unfinished })
            : summary.filter(Boolean).join(' · ')
        }
        flawed={unfinished > 0}
        expanded={expanded}
        onToggle={() => setExpanded(!expanded)}
        badge={{
          icon: 'add',
          label: t(`section.add.${section}`),
          onPress() {
            setExpanded(true);
            actions.add(section);
          },
        }}
      >
        {entries.length > 0 ? (
          <EntryList entries={entries} />
        ) : (
          <Text tone="quiet" style={styles.empty}>
            {t(`section.empty.${section}`)}
          </Text>
        )}
        <Button
          kind="plain"
          icon="options-outline"
          label={t('resume.sectionOptions', { name: title })}
          onPress={openMenu}
        />
        {sheet === 'heading' && (
          <HeadingSheet heading={section} onClose={() => setSheet(undefined)} />
        )}
        {sheet === 'copy' && (
          <CopyEntriesSheet section={section} onClose={() => setSheet(undefined)} />
        )}
      </SectionCard>
      <ListStandIn listed={expanded && entries.length > 0} />
    </View>
  );
}

export const EntrySection = memo(Block);

const styles = StyleSheet.create({ empty: { paddingHorizontal: space.md, paddingTop: space.sm } });
