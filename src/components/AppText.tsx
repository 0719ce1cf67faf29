import {createContext, useContext} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {useLook, type ColorName, type TextVariant, type TintName} from '../theme';

const weights = {
  hero: '700',
  title: '700',
  heading: '700',
  label: '600',
  body: '400',
  small: '400',
} as const;

const LARGEST_TYPE = 40;

/** For bars and call controls, which cannot scroll and must leave room for the rest. */
export const TextGrowthLimit = createContext(2);

export interface Ink {
  color?: ColorName;
  tint?: TintName;
}

export function useInk({color = 'text', tint}: Ink) {
  const {colors, tints} = useLook();
  return tint ? tints[tint].ink : colors[color];
}

interface Props extends TextProps, Ink {
  variant?: TextVariant;
  bold?: boolean;
  centred?: boolean;
  /** Keeps its width in a row, as a figure must. */
  unbroken?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  tint,
  bold,
  centred,
  unbroken,
  style,
  ...text
}: Props) {
  const fontSize = useLook().text[variant];
  const face: TextStyle = {
    color: useInk({color, tint}),
    flexShrink: unbroken ? 0 : 1,
    minWidth: 0,
    fontSize,
    fontWeight: bold ? '700' : weights[variant],
    lineHeight: Math.round(fontSize * 1.32),
    textAlign: centred ? 'center' : undefined,
  };
  // Large type grows less, as the systems' own does, so that long words still fit a line.
  const growth = Math.min(
    useContext(TextGrowthLimit),
    text.maxFontSizeMultiplier ?? 2,
    LARGEST_TYPE / fontSize,
  );
  return <Text style={[face, style]} {...text} maxFontSizeMultiplier={growth} />;
}

export const Heading = (props: Props) => <AppText variant="heading" role="heading" {...props} />;
