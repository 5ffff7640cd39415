import { useNavigation } from '@react-navigation/native';
import { newApplication } from '../../db/repositories/applications';
import { startDraft } from '../../hooks/useDraft';
import type { Navigation } from '../../navigation/types';

/** Opens an empty application. Nothing is stored until something is typed. */
export function useNewApplication(): () => void {
  const navigation = useNavigation<Navigation>();
  return () =>
    navigation.navigate('ApplicationDetail', {
      id: startDraft('applications', newApplication(Date.now())),
      isNew: true,
    });
}
