import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../components/overlays/prompts';

/** Asks before a screen with unsaved typing is left. Call the result once the typing has been used. */
export function useDiscardGuard(typed: boolean, question?: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const used = useRef(false);
  usePreventRemove(typed, ({ data: { action } }) => {
    if (used.current) return navigation.dispatch(action);
    void confirm({
      title: question ?? t('fill.discard'),
      confirmLabel: t('fill.discardConfirm'),
      danger: true,
    }).then(accepted => accepted && navigation.dispatch(action));
  });
  return () => {
    used.current = true;
  };
}
