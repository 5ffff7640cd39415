import { t } from 'i18next';
import type { Sender } from '../../../domain/records/sender';

export const senderName = ({ name, fullName }: Pick<Sender, 'name' | 'fullName'>) =>
  name.trim() || fullName?.trim() || t('common.untitled');
