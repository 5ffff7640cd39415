import { t } from 'i18next';
import { confirm } from '../../components/overlays/prompts';

export function confirmDeletion(
  kind: 'resumes' | 'applications' | 'letters' | 'templates' | 'senders',
  name: string,
): Promise<boolean> {
  return confirm({
    title: t('common.deleteQuestion', { name }),
    message: t(`${kind}.deleteHint`),
    confirmLabel: t('common.delete'),
    danger: true,
  });
}
