import type { TFunction } from 'i18next';
import type { RowProps } from '../../../components/controls/Row';

export const newPageRow = (
  t: TFunction,
  starts: boolean | undefined,
  onPress: () => void,
): RowProps => ({
  label: t(starts ? 'design.noNewPage' : 'design.newPage'),
  icon: 'document-outline',
  onPress,
});
