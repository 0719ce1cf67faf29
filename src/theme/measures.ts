export const radius = {small: 8, medium: 12, large: 16, huge: 24, round: 999} as const;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32} as const;

export const softShadow = {boxShadow: '0 2px 6px rgba(15, 40, 50, 0.1)'} as const;

/** Answer, Join, Mark done and Save. */
export const TALL_TARGET = 88;

/** Keeps lines readable on a tablet, or on a phone on its side. */
export const readableColumn = {width: '100%', maxWidth: 640, alignSelf: 'center'} as const;

export const sizes = {
  compact: {target: 48, text: {hero: 30, title: 24, heading: 19, label: 16, body: 16, small: 14}},
  roomy: {target: 56, text: {hero: 32, title: 26, heading: 21, label: 18, body: 18, small: 16}},
};

export type TextVariant = keyof typeof sizes.roomy.text;
