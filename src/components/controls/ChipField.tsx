import type { ComponentProps } from 'react';
import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';

type Props<Value> = FieldProps & ComponentProps<typeof ChipGroup<Value>>;

/** A form's choice among a few chips, under its label. */
export function ChipField<Value>({ hint, error, accessory, ...group }: Props<Value>) {
  return (
    <Field label={group.label} hint={hint} error={error} accessory={accessory}>
      <ChipGroup {...group} />
    </Field>
  );
}
