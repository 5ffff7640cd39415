import type { IconName } from '../../../../components/layout/Icon';
import type { FieldKind } from '../../../../domain/letters/fields';

export const KIND_ICONS: Record<FieldKind, IconName> = {
  text: 'text-outline',
  lines: 'reorder-four-outline',
  date: 'calendar-outline',
  money: 'cash-outline',
  number: 'trending-up-outline',
  choice: 'git-branch-outline',
  switch: 'toggle-outline',
  greeting: 'hand-left-outline',
  item: 'calculator-outline',
};
