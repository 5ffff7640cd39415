import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import type { RichMark, RichNode } from '../../richText/richText';
import { fold } from '../../text';

export const FIELD_KINDS = [
  'text',
  'lines',
  'date',
  'money',
  'number',
  'choice',
  'switch',
  'greeting',
  'item',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

/** What an `item` field shows: whether the form asks for it, and for what its table row repeats. */
export const ITEM_PARTS = {
  text: { asked: true, per: 'item' },
  quantity: { asked: true, per: 'item' },
  price: { asked: true, per: 'item' },
  taxRate: { asked: true, per: 'item' },
  amount: { asked: false, per: 'item' },
  subtotal: { asked: false, per: 'letter' },
  rate: { asked: false, per: 'rate' },
  taxed: { asked: false, per: 'rate' },
  tax: { asked: false, per: 'rate' },
  total: { asked: false, per: 'letter' },
} as const;
export type ItemPart = keyof typeof ITEM_PARTS;

/** A placeholder. Every use in a body carries the whole definition. */
export interface TemplateField {
  name: string;
  label?: string;
  kind?: FieldKind;
  /** Printed where the value is empty. That of a choice may name an option. */
  fallback?: string;
  /** The form shows these two, and neither prints. */
  hint?: string;
  example?: string;
  options?: string[];
  /** What each option prints. Unlike the rest, this differs from place to place. */
  wordings?: string[];
  /** A switch that starts on. */
  on?: boolean;
  /** A date this many days after the letter's, unless it is answered. */
  days?: number;
  currency?: string;
  part?: ItemPart;
}

export const MAX_DAYS = 9999;

export const FIELD_NAME = /^[A-Za-z0-9_]+$/;

export const labelOf = (field: TemplateField) => field.label ?? field.name;

/** A name, label or CSV header as they are compared: without case, width variants or outer space. */
export function labelKey(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

function nameFor(label: string): string {
  const words = fold(label).match(/[\p{L}\p{N}]+/gu) ?? [];
  const name = words.filter(word => FIELD_NAME.test(word)).join('_');
  return name || 'field';
}

/** Finds or makes fields by what users type, in constant time each. */
export class FieldSet {
  private readonly byName = new Map<string, TemplateField>();
  private readonly byLabel = new Map<string, TemplateField>();
  private readonly lastSuffix = new Map<string, number>();

  constructor(existing: Iterable<TemplateField>) {
    for (const field of existing) this.add(field);
  }

  forLabel(typed: string): TemplateField {
    const label = typed.trim().replace(/\s+/g, ' ');
    const key = labelKey(label);
    const known = this.byLabel.get(key) ?? this.byName.get(key);
    if (known) return known;
    if (FIELD_NAME.test(label)) return this.add({ name: label });
    const stem = nameFor(label);
    let suffix = this.lastSuffix.get(stem) ?? 1;
    const name = () => (suffix === 1 ? stem : `${stem}_${suffix}`);
    while (this.byName.has(name())) suffix++;
    this.lastSuffix.set(stem, suffix);
    return this.add({ name: name(), label });
  }

  private add(field: TemplateField) {
    this.byName.set(labelKey(field.name), field);
    if (field.label) this.byLabel.set(labelKey(field.label), field);
    return field;
  }
}

/** The existing field with this label or name, or else a new one whose name is valid and free. */
export function fieldForLabel(label: string, existing: Iterable<TemplateField>): TemplateField {
  return new FieldSet(existing).forLabel(label);
}

const textOf = (value: unknown) => (typeof value === 'string' && value !== '' ? value : undefined);

const textsOf = (value: unknown) =>
  Array.isArray(value) && value.length > 0 && value.every(text => typeof text === 'string')
    ? value
    : undefined;

/** The attributes that only one kind has. A choice or an item that has lost them is plain text. */
function traitsOf(attrs: Record<string, unknown>): Partial<TemplateField> {
  const kind = FIELD_KINDS.find(known => known === attrs.kind);
  const currency = textOf(attrs.currency)?.match(/^[A-Z]{3}$/)?.[0];
  switch (kind) {
    case 'date': {
      const days = Number.isInteger(attrs.days) ? Number(attrs.days) : NaN;
      return { kind, days: Math.abs(days) <= MAX_DAYS ? days : undefined };
    }
    case 'money':
      return { kind, currency };
    case 'choice': {
      const options = textsOf(attrs.options);
      return options ? { kind, options, wordings: textsOf(attrs.wordings) } : {};
    }
    case 'switch':
      return { kind, on: attrs.on === true || undefined, fallback: undefined };
    case 'item': {
      const part = (Object.keys(ITEM_PARTS) as ItemPart[]).find(known => known === attrs.part);
      return part ? { kind, part, currency } : {};
    }
    default:
      return { kind };
  }
}

/** The definition that a `field` node carries, without the editor's null attributes. */
export function fieldOf({ attrs = {} }: RichNode): TemplateField {
  const all = {
    label: textOf(attrs.label),
    fallback: textOf(attrs.fallback),
    hint: textOf(attrs.hint),
    example: textOf(attrs.example),
    ...traitsOf(attrs),
  };
  return { name: textOf(attrs.name) ?? 'field', ...omitBy(all, isUndefined) };
}

export function fieldNode(field: TemplateField, marks?: RichMark[]): RichNode {
  return { type: 'field', attrs: { ...field }, ...(marks?.length ? { marks } : {}) };
}

/** Why `original` cannot become `edited` among a body's fields, as locale keys. */
export function fieldProblems(
  edited: TemplateField,
  original: TemplateField,
  fields: readonly TemplateField[],
) {
  const others = fields.filter(({ name }) => name !== original.name);
  const taken = new Set(others.flatMap(other => [labelKey(other.name), labelKey(labelOf(other))]));
  const clash = (part: 'name' | 'label') =>
    edited[part] !== original[part] && taken.has(labelKey(edited[part] ?? ''))
      ? ('validation.fieldTaken' as const)
      : undefined;
  return {
    name: FIELD_NAME.test(edited.name) ? clash('name') : ('validation.fieldName' as const),
    label: clash('label'),
  };
}
