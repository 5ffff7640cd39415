import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/LoadState';
import { Row } from '../../../components/controls/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { showNotice } from '../../../components/feedback/notices';
import { useAction } from '../../../hooks/useAction';
import { useOpenDraft } from '../../../hooks/useDraft';
import { copyMissingEntries } from '../../../db/repositories/entries';
import { kindOf, type SectionId } from '../../../domain/records/entry';
import { toggled } from '../../../domain/resume/content';
import { useEditedEntries, useResumeList } from '../../../redux/queries/resumes';
import { useResumeEditor } from '../editor/editorContext';
import { useEntryText } from '../editor/useEntryText';

/** First the résumé to copy from, unless there is only one, then its entries of this section's kind. */
export function CopyEntriesSheet({
  section,
  onClose,
}: {
  section: SectionId;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const run = useAction();
  const text = useEntryText();
  const { resumeId } = useResumeEditor();
  const resume = useOpenDraft('resumes', resumeId);
  const [pickedId, setPickedId] = useState<string>();
  const [checked, setChecked] = useState<string[]>([]);
  const resumes = useResumeList();
  const others = resumes.data?.filter(({ id }) => id !== resumeId);
  const source = others?.find(({ id }) => id === pickedId || others.length === 1);
  const entries = useEditedEntries(source?.id ?? '', { skip: !source });
  const offered = entries.data?.filter(
    ({ value }) => kindOf(value.section) === kindOf(section) && !value.conflictOf,
  );

  function copy() {
    const originals = (offered ?? []).filter(({ value }) => checked.includes(value.id));
    run(async database => {
      await resume.keep();
      const count = await database.write(change =>
        copyMissingEntries(change, originals, resumeId, section),
      );
      if (count > 0) showNotice(t('copy.skipped', { count }));
    });
    onClose();
  }

  function content() {
    if (!others) return <QueryState query={resumes} />;
    if (others.length === 0) return <EmptyState icon="copy-outline" title={t('copy.noResumes')} />;
    if (!source)
      return others.map(({ id, title, targetPosition }) => (
        <Row
          key={id}
          chevron
          label={title}
          detail={targetPosition}
          onPress={() => setPickedId(id)}
        />
      ));
    if (!offered) return <QueryState query={entries} />;
    if (offered.length === 0) return <EmptyState icon="copy-outline" title={t('copy.noEntries')} />;
    const all = checked.length === offered.length;
    return [
      <Row
        key="all"
        label={t('copy.all')}
        checked={all}
        onPress={() => setChecked(all ? [] : offered.map(({ value }) => value.id))}
      />,
      ...offered.map(({ value: entry, unfinished }) => (
        <Row
          key={entry.id}
          label={text.name(entry)}
          detail={[unfinished && t('entry.unfinished'), ...text.details(entry)]
            .filter(Boolean)
            .join(' · ')}
          checked={checked.includes(entry.id)}
          onPress={() => setChecked(toggled(checked, entry.id))}
        />
      )),
    ];
  }

  return (
    <Sheet
      visible
      flush
      title={source ? t('copy.from', { name: source.title }) : t('resume.copyFrom')}
      onClose={onClose}
      footer={
        !!offered?.length && (
          <Button label={t('copy.confirm')} disabled={checked.length === 0} onPress={copy} />
        )
      }
    >
      {content()}
    </Sheet>
  );
}
