import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { showMenu } from '../../../components/overlays/prompts';
import { Row, type RowProps } from '../../../components/controls/Row';
import { Text } from '../../../components/layout/Text';
import type { Draft } from '../../../hooks/useDraft';
import type { EditedEntry } from '../../../db/repositories/entries';
import { isStandard } from '../../../domain/records/entry';
import type { AddedSection } from '../../../domain/records/resume';
import { toggled } from '../../../domain/resume/content';
import { withSection, type Section } from '../../../domain/resume/sections';
import { isDated } from '../../../domain/resume/sectionTable';
import { sectionColors, space } from '../../../theme';
import { newPageRow } from '../design/newPageRow';
import { CopyEntriesSheet } from './CopyEntriesSheet';
import { EntryList, ListStandIn } from './EntryList';
import { HeadingSheet } from './HeadingSheet';
import { SectionCard } from '../editor/SectionCard';
import { useEntryActions } from '../editor/useEntryActions';
import { useEntryText } from '../editor/useEntryText';
import { useOwnPageBreaks } from '../editor/useResumeDraft';
import { SECTION_ICONS, sectionName } from './sectionNames';

/** More names than this do not fit on the summary's line. */
const NAMED = 12;

type Props = Section & {
  entries: EditedEntry[];
  /** It has just been added, and so starts open. */
  isNew: boolean;
  update: Draft<'resumes'>['update'];
};

function Block({ entries, isNew, update, ...section }: Props) {
  const { id, kind, heading, hidden, onRequest, newPage } = section;
  const { t } = useTranslation();
  const actions = useEntryActions();
  const text = useEntryText();
  const ownBreaks = useOwnPageBreaks();
  const [expanded, setExpanded] = useState(isNew);
  const [sheet, setSheet] = useState<'heading' | 'copy'>();
  const title = sectionName(section, t);
  const unfinished = entries.filter(entry => entry.unfinished).length;
  const names = entries.slice(0, NAMED).map(({ value }) => text.name(value));
  const summary = [
    hidden && t('resume.hidden'),
    newPage && ownBreaks && t('design.onNewPage'),
    isStandard(id) && heading?.trim() && t('resume.printedAs', { name: heading }),
    (onRequest && t('sections.onRequest')) || names.join(', ') || t('resume.nothingYet'),
  ];

  const change = (settings: AddedSection) => update(resume => withSection(resume, id, settings));
  const remove: RowProps = {
    label: t('sections.remove'),
    icon: 'trash-outline',
    danger: true,
    onPress: () => actions.removeSection(id),
  };
  const sort: RowProps = {
    label: t('resume.sortByDate'),
    icon: 'swap-vertical',
    disabled: entries.length < 2,
    onPress: () => actions.sortByDate(id),
  };
  const startPage = newPageRow(t, newPage, () =>
    update(resume => ({ newPageSections: toggled(resume.newPageSections, id) })),
  );
  const openMenu = () =>
    showMenu(title, [
      ...(isDated(id) ? [sort] : []),
      { label: t('resume.renameHeading'), icon: 'text', onPress: () => setSheet('heading') },
      { label: t('resume.copyFrom'), icon: 'copy-outline', onPress: () => setSheet('copy') },
      {
        label: hidden ? t('resume.showSection') : t('resume.hideSection'),
        icon: hidden ? 'eye-outline' : 'eye-off-outline',
        onPress: () => change({ hidden: !hidden }),
      },
      ...(ownBreaks ? [startPage] : []),
      ...(isStandard(id) ? [] : [remove]),
    ]);

  return (
    <View>
      <SectionCard
        icon={SECTION_ICONS[kind]}
        color={sectionColors[kind]}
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
          label: isStandard(id) ? t(`section.add.${id}`) : t('sections.addTo', { name: title }),
          onPress() {
            setExpanded(true);
            actions.add(id);
          },
        }}
      >
        {kind === 'reference' && (
          <Row
            label={t('sections.onRequest')}
            detail={t('sections.onRequestHint')}
            checked={onRequest}
            onPress={() => change({ onRequest: !onRequest })}
          />
        )}
        {entries.length > 0 ? (
          <EntryList entries={entries} />
        ) : (
          !onRequest && (
            <Text tone="quiet" style={styles.empty}>
              {t(`section.empty.${kind}`)}
            </Text>
          )
        )}
        <Button
          kind="plain"
          icon="options-outline"
          label={t('resume.sectionOptions', { name: title })}
          onPress={openMenu}
        />
        {sheet === 'heading' && <HeadingSheet id={id} onClose={() => setSheet(undefined)} />}
        {sheet === 'copy' && <CopyEntriesSheet section={id} onClose={() => setSheet(undefined)} />}
      </SectionCard>
      <ListStandIn listed={expanded && entries.length > 0} />
    </View>
  );
}

export const EntrySection = memo(Block);

const styles = StyleSheet.create({ empty: { paddingHorizontal: space.md, paddingTop: space.sm } });
