import { useTranslation } from 'react-i18next';
import { showNotice } from '../../components/notices';
import { confirm } from '../../components/prompts';
import { useAction } from '../../context/useAction';

/** Deletes a letter or template after asking, and offers to bring it back. */
export function useDeleteWithUndo(kind: 'letters' | 'templates') {
  const { t } = useTranslation();
  const run = useAction();
  return (id: string, name: string) =>
    run(async database => {
      const accepted = await confirm({
        title: t('common.deleteQuestion', { name }),
        message: t(`${kind}.deleteHint`),
        confirmLabel: t('common.delete'),
        danger: true,
      });
      if (!accepted) return;
      await database.write(change => change.remove(kind, id));
      showNotice(t('letters.deleted', { name }), {
        label: t('common.undo'),
        onPress: () => run(() => database.write(change => change.restore(kind, id))),
      });
    });
}
