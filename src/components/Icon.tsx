import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {useInk, type Ink} from './AppText';

export type IconName = IoniconsIconName;

interface Props extends Ink {
  name: IconName;
  size?: number;
}

/** Always decoration: the words beside it, or its control's name, carry the meaning. */
export function Icon({name, size = 24, color = 'link', tint}: Props) {
  return <Ionicons name={name} size={size} color={useInk({color, tint})} aria-hidden />;
}
