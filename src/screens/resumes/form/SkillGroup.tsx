import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Field } from '../../../components/controls/Field';
import { IconButton } from '../../../components/controls/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/controls/TextField';
import { useUndoable } from '../../../hooks/useUndoable';
import { updateWithDraft } from '../../../db/drafts';
import type { Content } from '../../../domain/records/kinds';
import { useColors } from '../../../theme';
import { useEntryActions } from '../editor/useEntryActions';

function Group({ name, skills }: { name: string; skills: Content<'entries'>[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const undoable = useUndoable();
  const actions = useEntryActions();
  const [typed, setTyped] = useState<string>();
  const label = name || t('skills.ungrouped');

  function rename() {
    const group = typed?.trim() || undefined;
    setTyped(undefined);
    if ((group ?? '') === name) return;
    undoable(t('skills.renamed'), async change => {
      for (const { id } of skills) await updateWithDraft(change, 'entries', id, { group });
      return async later => {
        for (const skill of skills)
          await updateWithDraft(later, 'entries', skill.id, { group: skill.group });
      };
    });
  }

  return (
    <Field
      label={label}
      accessory={
        <IconButton
          icon="create-outline"
          label={t('skills.rename', { name: label })}
          color={colors.brandText}
          onPress={() => setTyped(name)}
        />
      }
    >
      <ChipRow label={label}>
        {skills.map(skill => (
          <Chip
            key={skill.id}
            icon="close"
            label={skill.title}
            name={t('skills.remove', { name: skill.title })}
            onPress={() => actions.remove(skill)}
          />
        ))}
      </ChipRow>
      {typed !== undefined && (
        <Sheet
          visible
          title={t('skills.rename', { name: label })}
          onClose={() => setTyped(undefined)}
          footer={<Button label={t('common.done')} onPress={rename} />}
        >
          <TextField
            autoFocus
            label={t('entry.group')}
            value={typed}
            onChangeText={setTyped}
            enterKeyHint="done"
            onSubmitEditing={rename}
          />
        </Sheet>
      )}
    </Field>
  );
}

/** The skills of one group as removable chips, under a name that can be changed for all of them. */
export const SkillGroup = memo(Group);
