import type { TFunction } from 'i18next';
import type { IconName } from '../../../components/layout/Icon';
import { isStandard, type SectionKind } from '../../../domain/records/entry';
import type { Section } from '../../../domain/resume/sections';

export const SECTION_ICONS: Record<SectionKind, IconName> = {
  experience: 'briefcase-outline',
  education: 'school-outline',
  skill: 'construct-outline',
  language: 'language-outline',
  project: 'rocket-outline',
  certification: 'ribbon-outline',
  volunteering: 'heart-outline',
  award: 'trophy-outline',
  publication: 'book-outline',
  course: 'easel-outline',
  reference: 'people-outline',
  interest: 'bicycle-outline',
  ownDated: 'calendar-outline',
  ownList: 'list-outline',
  ownText: 'reader-outline',
};

/** What the editor calls a section. The standard ones keep their names, whatever heading they print. */
export const sectionName = (
  { id, kind, heading }: Pick<Section, 'id' | 'kind' | 'heading'>,
  t: TFunction,
) => (!isStandard(id) && heading?.trim()) || t(`section.${kind}`);
