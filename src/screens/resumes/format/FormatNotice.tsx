import { uniq } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../../components/layout/Icon';
import { Text } from '../../../components/layout/Text';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  lackingDates,
  omissionsOf,
  type Omission,
} from '../../../documents/resume/japanese/omissions';
import { visibleResume } from '../../../documents/resume/visible';
import { kindOf, type SectionId } from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import { sectionOf } from '../../../domain/resume/sections';
import { joined } from '../../../domain/text';
import { useSetting } from '../../../redux/settings';
import { space, useColors } from '../../../theme';
import { ENTRY_FORMS } from '../form/entryFields';
import { personalFields } from '../form/personalFields';
import { sectionName } from '../sections/sectionNames';

type Entry = Content<'entries'>;
type Props = { resume: Content<'resumes'>; entries: readonly Entry[] };

/** Says what the format leaves out, and which of its dates are missing. The whole list opens in a sheet. */
export function FormatNotice({ resume, entries }: Props) {
  const { t } = useTranslation();
  const { text: color, fill } = useColors().status.sent;
  const language = useSetting('uiLanguage');
  const [open, setOpen] = useState(false);
  const { omissions, undated } = useMemo(() => {
    const visible = visibleResume(resume, entries, language);
    return { omissions: omissionsOf(visible), undated: lackingDates(visible) };
  }, [resume, entries, language]);

  const section = (id: SectionId) => sectionName(sectionOf(resume, id), t);
  const within = (id: SectionId, part: string) =>
    t('format.partOf', { section: section(id), part });
  const entryName = ({ section: id, title, organisation }: Entry) =>
    within(id, joined([organisation, title], ' ') || t('common.untitled'));

  function nameOf(omission: Omission): string {
    if (omission.of === 'photo') return t('resume.photo.title');
    if (omission.of === 'section') return section(omission.id);
    if (omission.of === 'heading') return t('format.heading', { name: omission.heading });
    if (omission.of === 'entry') return entryName(omission.entry);
    const fields =
      omission.of === 'personal' ? personalFields('ja') : ENTRY_FORMS[kindOf(omission.id)].fields;
    const label = fields.find(({ name }) => name === omission.field)?.label;
    const name = label ? t(label) : omission.field;
    return omission.of === 'personal' ? name : within(omission.id, name);
  }

  const lists = [
    {
      title: t('format.leftOut'),
      hint: t('format.leftOutHint'),
      names: uniq(omissions.map(nameOf)),
    },
    { title: t('format.undated'), hint: t('format.undatedHint'), names: undated.map(entryName) },
  ].filter(({ names }) => names.length > 0);
  if (lists.length === 0) return null;

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.bar, { backgroundColor: fill }, pressed && styles.pressed]}
      >
        <Icon name="information-circle" color={color} />
        <Text variant="meta" numberOfLines={2} style={[styles.text, { color }]}>
          {lists.map(({ title, names }) => `${title} (${names.length})`).join(' · ')}
          {'\n'}
          {lists[0]?.names.join(' · ')}
        </Text>
        <Icon name="chevron-forward" size={18} color={color} />
      </Pressable>
      <Sheet title={t('format.notes')} visible={open} onClose={() => setOpen(false)}>
        {lists.flatMap(({ title, hint, names }) => [
          <Text key={title} role="heading" aria-level={3} variant="card">
            {title}
          </Text>,
          <Text key={hint} tone="quiet" style={styles.hint}>
            {hint}
          </Text>,
          <Text key={`${title} list`}>{names.map(name => `• ${name}`).join('\n')}</Text>,
        ])}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 44,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
  hint: { marginTop: -12 },
  pressed: { opacity: 0.75 },
});
