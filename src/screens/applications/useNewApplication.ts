import { useNavigation } from '@react-navigation/native';
import { newId } from '../../domain/ids';
import type { Navigation } from '../../navigation/types';

/** Opens an empty application. Nothing is stored until something is typed. */
export function useNewApplication(): () => void {
  const navigation = useNavigation<Navigation>();
  return () => navigation.navigate('ApplicationDetail', { id: newId(), isNew: true });
}
