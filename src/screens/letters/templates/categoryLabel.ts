import { t } from 'i18next';
import { standardCategory } from '../../../domain/letters/templateCategory';

export function categoryLabel(category: string): string {
  const standard = standardCategory(category);
  return standard ? t(`category.${standard}`) : category;
}
