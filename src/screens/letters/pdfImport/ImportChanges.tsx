import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/layout/Text';
import { Sheet } from '../../../components/overlays/Sheet';
import type { LeftOut } from '../../../domain/letters/importReview';
import { plainText } from '../../../domain/richText/richText';
import { truncate } from '../../../domain/text';
import { findCut, toggleHyphen } from '../../../importers/letter/brokenWords';
import { groupLeftOut, setRestored } from '../../../importers/letter/leftOut';
import { ASIDE_REASONS } from '../../../importers/source';
import { someOf } from '../names';
import type { Reviewed, ReviewProps } from './review';
import { TickList } from './TickList';

export const countChanges = ({ importReview }: Reviewed) =>
  groupLeftOut(importReview?.leftOut ?? []).length + (importReview?.brokenWords?.length ?? 0);

const textOf = ({ text }: LeftOut) => plainText(text).trim().replace(/\n+/g, ' · ');

const SHOWN_LENGTH = 30;
const quoted = (texts: string[]) =>
  someOf(
    texts.map(text => {
      const start = truncate(text, SHOWN_LENGTH);
      return start === text ? text : `${start}…`;
    }),
  );

/** Names the changes without being asked, so that none is stored unseen. */
export function ChangesNotice({ template: { body, importReview } }: { template: Reviewed }) {
  const { t } = useTranslation();
  const leftOut = groupLeftOut(importReview?.leftOut ?? []).flatMap(([first]) =>
    first && !first.restored ? textOf(first) : [],
  );
  const words = (importReview?.brokenWords ?? []).flatMap(word => {
    const cut = findCut(body, word);
    return cut ? word.start + (cut.hyphenated ? '-' : '') + word.end : [];
  });
  const lines = [
    leftOut.length > 0 && t('pdfImport.leftOutSome', { texts: quoted(leftOut) }),
    words.length > 0 && t('pdfImport.joinedSome', { words: quoted(words) }),
  ].filter(Boolean);
  return lines.length > 0 && <Notice message={lines.join('\n')} />;
}

/** What the import left out and the hyphens that it guessed. A tick changes the template at once. */
export function ChangesSheet({
  template,
  onChange,
  onClose,
}: ReviewProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { body, importReview } = template;
  const { leftOut = [], brokenWords = [] } = importReview ?? {};

  const leftOutRow = (group: LeftOut[], first: LeftOut) => {
    const reason = ASIDE_REASONS.find(known => known === first.reason) ?? 'hidden';
    const pages = [...new Set(group.map(item => item.page))];
    const where = t('pdfImport.onPages', { count: pages.length, pages: pages.join(', ') });
    const checked = group.every(item => item.restored);
    return {
      label: textOf(first),
      detail: `${t(`pdfImport.reason.${reason}`)} · ${where}`,
      checked,
      onPress() {
        const next = setRestored(body, leftOut, group, !checked);
        onChange({ body: next.body, importReview: { ...importReview, leftOut: next.leftOut } });
      },
    };
  };
  const texts = groupLeftOut(leftOut).flatMap(group =>
    group[0] ? leftOutRow(group, group[0]) : [],
  );
  const words = brokenWords.flatMap(word => {
    const cut = findCut(body, word);
    if (!cut) return [];
    return {
      label: `${word.start}-${word.end}`,
      detail: t('pdfImport.prints', { word: word.start + (cut.hyphenated ? '-' : '') + word.end }),
      checked: cut.hyphenated,
      onPress: () => onChange({ body: toggleHyphen(body, word) }),
    };
  });
  const close = () => {
    if (!importReview?.seen) onChange({ importReview: { ...importReview, seen: true } });
    onClose();
  };

  return (
    <Sheet
      visible
      title={t('pdfImport.changes')}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <Text tone="quiet">{t('pdfImport.changesHint')}</Text>
      <TickList title={t('pdfImport.leftOut')} rows={texts} />
      <TickList title={t('pdfImport.brokenWords')} rows={words} />
    </Sheet>
  );
}

/** Keeps the changes within reach once the user has seen them. */
export function ChangesChip(props: ReviewProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!props.template.importReview?.seen) return null;
  return (
    <>
      <Chip icon="eye-outline" label={t('pdfImport.changes')} onPress={() => setOpen(true)} />
      {open && <ChangesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
