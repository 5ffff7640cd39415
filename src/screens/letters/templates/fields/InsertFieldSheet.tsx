import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Chip } from '../../../../components/controls/Chip';
import { ChipRow } from '../../../../components/controls/ChipGroup';
import { Field } from '../../../../components/controls/Field';
import { TextField } from '../../../../components/controls/TextField';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { Language } from '../../../../domain/language';
import {
  FieldSet,
  labelOf,
  PLACEHOLDER,
  type TemplateField,
} from '../../../../domain/letters/fields';
import {
  editedField,
  editProblems,
  startEdit,
  type FieldEdit,
} from '../../../../domain/letters/fields/fieldEdit';
import { currencyOf } from '../../../../domain/letters/fields/items';
import { itemTable } from '../../../../domain/letters/fields/itemTable';
import { greetingField } from '../../../../domain/letters/fields/knownFields';
import { useCommandSheet, type CommandSheetProps } from '../../../shared/richText/useCommandSheet';
import { FieldSettings } from './FieldSettings';
import { KIND_ICONS } from './kindIcons';

type Props = CommandSheetProps & {
  /** The text that the field will replace. */
  selected: string;
  language: Language;
  used: readonly TemplateField[];
  suggested: readonly TemplateField[];
};

function labelIn(typed: string): string | undefined {
  const label = typed.replace(/^[\s{｛]+|[\s}｝]+$/g, '');
  return PLACEHOLDER.exec(`{{${label}}}`)?.[1] === label ? label : undefined;
}

const USUAL_DAYS = '14';
const MADE_KINDS = ['choice', 'switch', 'money', 'date'] as const;

export function InsertFieldSheet({ selected, language, used, suggested, ...props }: Props) {
  const { t } = useTranslation();
  const { overlay, finish } = useCommandSheet(props);
  const [typed, setTyped] = useState(labelIn(selected) ?? '');
  const [refused, setRefused] = useState(false);
  /** A field that needs more than a name. One without a name yet is new. */
  const [edit, setEdit] = useState<FieldEdit>();
  const label = labelIn(typed);
  const isUnused = (field: TemplateField) =>
    !used.some(other => other.name === field.name || labelOf(other) === labelOf(field));
  const unused = suggested.filter(isUnused);
  const currency = currencyOf(used, new Map(), language);
  const named = label ? new FieldSet([...unused, ...used]).forLabel(label) : undefined;
  const insert = (field: TemplateField) => finish({ name: 'field', field });
  const pick = (field: TemplateField) =>
    field.options ? setEdit(startEdit(field)) : insert(field);

  // A place of a choice that the text has already: only its wordings are open.
  if (edit?.field.name)
    return (
      <Sheet
        {...overlay}
        title={labelOf(edit.field)}
        footer={<Button label={t('editor.fieldAdd')} onPress={() => insert(editedField(edit))} />}
      >
        {edit.options.map((option, at) => (
          <TextField
            key={option.name}
            label={t('fields.wordingFor', { name: option.name })}
            value={option.wording ?? option.name}
            placeholder={t('fields.nothing')}
            autoCapitalize="none"
            selectTextOnFocus
            onChangeText={wording =>
              setEdit({
                ...edit,
                options: edit.options.map((other, index) =>
                  index === at ? { ...other, wording } : other,
                ),
              })
            }
          />
        ))}
      </Sheet>
    );

  const isTaken = !!edit && !!named && used.includes(named);
  function create() {
    if (!named || isTaken || (edit && Object.values(editProblems(edit)).some(Boolean)))
      setRefused(true);
    else if (edit)
      insert(
        editedField({ ...edit, field: { ...edit.field, name: named.name, label: named.label } }),
      );
    else pick(named);
  }

  function start(kind: (typeof MADE_KINDS)[number]) {
    const blank = startEdit({ name: '', kind, currency, on: true });
    const wording = selected.trim();
    // The selected words are what a choice's first option prints, not its name.
    if (kind === 'choice' && wording) blank.options[0] = { name: wording, wording };
    if (kind === 'choice' && typed === labelIn(selected)) setTyped('');
    setRefused(false);
    setEdit(kind === 'date' ? { ...blank, days: USUAL_DAYS } : blank);
  }

  const nameError = !label
    ? t('editor.fieldInvalid')
    : isTaken
      ? t('validation.fieldTaken')
      : undefined;
  const nameInput = (
    <TextField
      label={t('editor.fieldName')}
      hint={edit ? undefined : t('editor.fieldHint')}
      error={refused ? nameError : undefined}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={create}
      submitBehavior="submit"
      selectTextOnFocus
      autoFocus={!!edit || selected !== '' || used.length + unused.length === 0}
    />
  );
  const addButton = <Button label={t('editor.fieldAdd')} onPress={create} />;
  if (edit)
    return (
      <Sheet {...overlay} title={t(`fields.kind.${edit.field.kind ?? 'text'}`)} footer={addButton}>
        {nameInput}
        <FieldSettings
          atPlace
          edit={edit}
          language={language}
          checked={refused}
          onChange={setEdit}
        />
      </Sheet>
    );

  const group = (title: string, chips: ReactNode[]) =>
    chips.length > 0 && (
      <Field label={title}>
        <ChipRow label={title}>{chips}</ChipRow>
      </Field>
    );
  const chipFor = (field: TemplateField) => (
    <Chip key={field.name} label={labelOf(field)} onPress={() => pick(field)} />
  );
  const greeting = greetingField(language);
  const kinds = [
    ...MADE_KINDS.map(kind => ({ kind, onPress: () => start(kind) })),
    ...(isUnused(greeting) ? [{ kind: 'greeting', onPress: () => insert(greeting) } as const] : []),
    ...(used.some(({ part }) => part)
      ? []
      : [
          {
            kind: 'item',
            onPress: () => finish({ name: 'block', block: itemTable(language, currency) }),
          } as const,
        ]),
  ];
  return (
    <Sheet {...overlay} title={t('editor.insertField')}>
      {nameInput}
      {addButton}
      {group(
        t('editor.fieldsSmart'),
        kinds.map(({ kind, onPress }) => (
          <Chip
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(kind === 'date' ? 'fields.laterDate' : `fields.kind.${kind}`)}
            onPress={onPress}
          />
        )),
      )}
      {group(t('editor.fieldsUsed'), used.map(chipFor))}
      {group(t('editor.fieldsSuggested'), unused.map(chipFor))}
    </Sheet>
  );
}
