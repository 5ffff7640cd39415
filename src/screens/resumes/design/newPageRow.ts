import type { TFunction } from 'i18next';
import type { RowProps } from '../../../components/controls/Row';
import type { Content } from '../../../domain/records/kinds';
import { specOf } from '../../../domain/resume/sectionTable';

/** Skills and the like share their lines, so only their section can. */
export const canStartPage = ({ section }: Content<'entries'>) =>
  ['employers', 'schools', 'posts'].includes(specOf(section).layout);

export const newPageRow = (
  t: TFunction,
  starts: boolean | undefined,
  onPress: () => void,
): RowProps => ({
  label: t(starts ? 'design.noNewPage' : 'design.newPage'),
  icon: 'document-outline',
  onPress,
});
