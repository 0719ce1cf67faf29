import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const breathing = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.4}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Fades in and out, unless the person has asked their phone for less motion. */
export function Pulse({style, children}: {style?: StyleProp<ViewStyle>; children?: ReactNode}) {
  return (
    <Animated.View style={[style, !useReducedMotion() && breathing]}>{children}</Animated.View>
  );
}
