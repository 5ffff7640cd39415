import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../../theme';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 20, color }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
