import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Text } from '../../components/layout/Text';
import { removeBullet } from '../../db/repositories/sections';
import { toggleHidden, type Arranged } from '../../domain/resume/arrangeLines';
import { descriptionLines, storedLines } from '../../domain/resume/descriptionLines';
import { useDraft } from '../../hooks/useDraft';
import { useUndoable } from '../../hooks/useUndoable';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { LineRow } from './bullets/LineRow';
import { LineTools } from './bullets/LineTools';
import { useOpenForm } from './editor/editorContext';
import { useEntryText } from './editor/useEntryText';
import { FormFrame } from './form/FormFrame';

/** Hides, moves and indents the bullets of one entry. Their words are edited in its form. */
export default function BulletsFormScreen({ route }: ScreenProps<'BulletsForm'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const undoable = useUndoable();
  const text = useEntryText();
  const draft = useDraft('entries', id);
  const entry = draft.value;
  const lines = useMemo(() => descriptionLines(entry ?? {}), [entry]);
  const [chosen, setChosen] = useState(0);
  const selected = Math.min(chosen, lines.length - 1);
  useOpenForm(id);

  function apply(arranged: Arranged) {
    draft.update(storedLines(arranged.lines));
    setChosen(arranged.index);
  }

  const remove = () => undoable(t('bullets.deleted'), change => removeBullet(change, id, selected));

  return (
    <FormFrame
      title={entry ? text.name(entry) : t('bullets.arrange')}
      tools={
        lines.length > 0 && (
          <LineTools lines={lines} index={selected} onArranged={apply} onRemove={remove} />
        )
      }
    >
      {!entry && <DraftFallback draft={draft} />}
      {entry && lines.length === 0 && <EmptyState icon="list-outline" title={t('bullets.none')} />}
      {lines.length > 0 && (
        <View style={styles.lines}>
          <Text variant="meta" tone="quiet">
            {t('bullets.hint')}
          </Text>
          {lines.map((line, index) => (
            <LineRow
              key={index}
              line={line}
              selected={index === selected}
              onSelect={() => setChosen(index)}
              onToggle={() => apply(toggleHidden(lines, index))}
            />
          ))}
        </View>
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm } });
