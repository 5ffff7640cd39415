import type { IconName } from '../../../components/layout/Icon';
import { choose, type Choice } from '../../../components/overlays/prompts';
import { Row } from '../../../components/controls/Row';

type Props<Value> = {
  label: string;
  icon: IconName;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows a setting's value, and offers the others in a sheet. */
export function ChoiceRow<Value>({ label, icon, choices, value, onChange }: Props<Value>) {
  const pick = async () => {
    const chosen = await choose(
      label,
      choices.map(choice => ({ ...choice, selected: choice.value === value })),
    );
    if (chosen !== undefined) onChange(chosen);
  };
  return (
    <Row
      label={label}
      icon={icon}
      detail={choices.find(choice => choice.value === value)?.label}
      chevron
      onPress={() => void pick()}
    />
  );
}
