import {useRef} from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {themedStyles} from '../theme';
import {repeats, type Tap} from '../utils/repeatTaps';

let lastTap: Tap | null = null;

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  /** What a screen reader says. */
  name: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a name, a role, a large target, a pressed look, and no double taps. */
export function Tappable({name, onPress, style, role = 'button', ...pressable}: Props) {
  const styles = useStyles();
  const control = useRef(null);
  const press = ({nativeEvent}: GestureResponderEvent) => {
    const tap = {control, time: Date.now(), touch: nativeEvent?.changedTouches?.[0]};
    if (!repeats(tap, lastTap)) {
      lastTap = tap;
      onPress();
    }
  };
  return (
    <Pressable
      role={role}
      aria-label={name}
      onPress={press}
      pressRetentionOffset={48}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const useStyles = themedStyles(({target}) => ({
  target: {minHeight: target, minWidth: target, justifyContent: 'center'},
  pressed: {opacity: 0.65},
}));
