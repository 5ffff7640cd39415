import { useWindowDimensions } from 'react-native';
import { size } from '../../theme';

/** Whether the window has room for a preview beside its editor. */
export const useIsSplit = () => useWindowDimensions().width >= size.split;
