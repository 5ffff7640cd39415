import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { EXTRA_KINDS, type SectionId, type SectionKind } from '../../../domain/records/entry';
import {
  appended,
  newSectionId,
  withOrder,
  withSection,
  type Section,
} from '../../../domain/resume/sections';
import { useEntryActions } from '../editor/useEntryActions';
import type { ReadyResume } from '../editor/useResumeDraft';
import { OwnSectionFields, type OwnSection } from './OwnSectionFields';
import { SECTION_ICONS } from './sectionNames';

type Props = {
  sections: readonly Section[];
  update: ReadyResume['update'];
  onAdded: (id: SectionId) => void;
};

/** Offers the kinds that the résumé lacks, and a section of one's own. Goes on to its first entry. */
export function AddSection({ sections, update, onAdded }: Props) {
  const { t } = useTranslation();
  const actions = useEntryActions();
  const [visible, setVisible] = useState(false);
  const [own, setOwn] = useState<OwnSection>();
  const [added, setAdded] = useState<SectionId>();

  function add(kind: SectionKind, heading?: string) {
    if (!visible) return;
    const ids = sections.map(({ id }) => id);
    const id = newSectionId(kind, ids);
    update(resume =>
      withOrder({ ...resume, ...withSection(resume, id, { heading }) }, appended(ids, id)),
    );
    onAdded(id);
    // References may be "on request", which is chosen on the section's card.
    setAdded(kind === 'reference' ? undefined : id);
    setVisible(false);
  }

  function addOwn({ kind, heading }: OwnSection) {
    if (heading.trim()) add(kind, heading.trim());
    else setOwn({ kind, heading, refused: true });
  }

  function onGone() {
    setOwn(undefined);
    setAdded(undefined);
    if (added) actions.add(added);
  }

  return (
    <>
      <Button kind="tinted" icon="add" label={t('sections.add')} onPress={() => setVisible(true)} />
      <Sheet
        flush
        visible={visible}
        title={own ? t('sections.own') : t('sections.add')}
        onClose={() => setVisible(false)}
        onGone={onGone}
        footer={own && <Button label={t('sections.create')} onPress={() => addOwn(own)} />}
      >
        {own ? (
          <OwnSectionFields value={own} onChange={setOwn} />
        ) : (
          <>
            {EXTRA_KINDS.filter(
              kind => !sections.some(({ id }) => id === kind && id !== added),
            ).map(kind => (
              <Row
                key={kind}
                icon={SECTION_ICONS[kind]}
                label={t(`section.${kind}`)}
                detail={t(`section.empty.${kind}`)}
                onPress={() => add(kind)}
              />
            ))}
            <Row
              chevron
              icon="create-outline"
              label={t('sections.own')}
              detail={t('sections.ownHint')}
              onPress={() => setOwn({ kind: 'ownDated', heading: '' })}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
