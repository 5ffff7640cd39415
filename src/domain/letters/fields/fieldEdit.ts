import type { RichText } from '../../richText/richText';
import { fieldNode, fieldOf, labelKey, MAX_DAYS, type TemplateField } from './field';
import { hasMoney } from './items';
import { replaceField, withFieldNodes } from './placeholders';
import { mapInline, nodesOfType } from './tree';

/** An option while it is edited. `origin` is where it stood among the field's options. */
export interface OptionEdit {
  name: string;
  /** At the place being edited. Without one, the name prints. */
  wording?: string;
  origin?: number;
}

export interface FieldEdit {
  field: TemplateField;
  options: OptionEdit[];
  days: string;
}

export function startEdit(field: TemplateField): FieldEdit {
  const options = field.options?.map((name, origin) => ({
    name,
    origin,
    wording: field.wordings?.[origin],
  }));
  return {
    field,
    options: options ?? [{ name: '' }, { name: '' }],
    days: String(field.days ?? ''),
  };
}

const namedOptions = ({ options }: FieldEdit) =>
  options.map(option => ({ ...option, name: option.name.trim() })).filter(({ name }) => name);

const daysIn = ({ days }: FieldEdit) => {
  const digits = days.normalize('NFKC').trim();
  return /^\d+$/.test(digits) && Number(digits) <= MAX_DAYS ? Number(digits) : undefined;
};

/** As locale keys. */
export function editProblems(edit: FieldEdit) {
  const { kind } = edit.field;
  const names = namedOptions(edit).map(({ name }) => labelKey(name));
  const areDistinct = names.length > 1 && new Set(names).size === names.length;
  const isWrongDays = kind === 'date' && edit.days.trim() !== '' && daysIn(edit) === undefined;
  return {
    options: kind === 'choice' && !areDistinct ? ('validation.options' as const) : undefined,
    days: isWrongDays ? ('validation.days' as const) : undefined,
  };
}

/** The field for the place that was edited, with only what its kind uses. */
export function editedField(edit: FieldEdit, original = edit.field): TemplateField {
  const options = namedOptions(edit);
  const { label, fallback } = edit.field;
  const wasOption = original.options?.indexOf(fallback ?? '') ?? -1;
  return fieldOf(
    fieldNode({
      ...edit.field,
      label: label?.trim(),
      days: daysIn(edit),
      fallback: wasOption < 0 ? fallback : options.find(({ origin }) => origin === wasOption)?.name,
      options: options.map(({ name }) => name),
      wordings: options.some(({ wording }) => wording !== undefined)
        ? options.map(({ name, wording }) => wording ?? name)
        : undefined,
    }),
  );
}

/** A letter has one currency. */
export function withCurrency(body: RichText, currency: string): RichText {
  return mapInline(body, content =>
    content.map(node =>
      node.type === 'field' && hasMoney(fieldOf(node))
        ? { ...node, attrs: { ...node.attrs, currency } }
        : node,
    ),
  );
}

/**
 * The body with `original` edited in all its places. Each place keeps its wordings with their
 * options, whichever were renamed, added or removed; number `place` takes those of the edit.
 */
export function withEdit(
  body: RichText,
  original: TemplateField,
  edit: FieldEdit,
  place?: number,
): RichText {
  const field = editedField(edit, original);
  const places = nodesOfType(withFieldNodes(body), 'field')
    .map(fieldOf)
    .filter(({ name }) => name === original.name);
  const edited = replaceField(body, original.name, field, at => {
    const before = places[at]?.wordings;
    if (at === place) return field.wordings;
    return before && namedOptions(edit).map(({ name, origin }) => before[origin ?? -1] ?? name);
  });
  return field.currency ? withCurrency(edited, field.currency) : edited;
}
