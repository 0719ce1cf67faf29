import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {sizes} from './measures';
import {palettes} from './palette';

type Scheme = keyof typeof palettes;
type Density = keyof typeof sizes;

function buildLook(scheme: Scheme, density: Density) {
  const colors = palettes[scheme];
  const tints = {
    info: {ink: colors.link, soft: colors.inset},
    success: {ink: colors.success, soft: colors.successSoft},
    warning: {ink: colors.warning, soft: colors.warningSoft},
    danger: {ink: colors.danger, soft: colors.dangerSoft},
    ...colors.discipline,
  };
  return {scheme, density, colors, tints, ...sizes[density]};
}

export type Look = ReturnType<typeof buildLook>;
export type TintName = keyof Look['tints'];

const looks = {
  light: {compact: buildLook('light', 'compact'), roomy: buildLook('light', 'roomy')},
  dark: {compact: buildLook('dark', 'compact'), roomy: buildLook('dark', 'roomy')},
};

const LookContext = createContext<Look | null>(null);

interface Props {
  scheme?: Scheme;
  density?: Density;
  children: ReactNode;
}

/** The outermost scope follows the system's scheme, at the sizes that patients need. */
export function LookScope({scheme, density, children}: Props) {
  const outer = useContext(LookContext);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = looks[scheme ?? outer?.scheme ?? system][density ?? outer?.density ?? 'roomy'];
  return <LookContext value={look}>{children}</LookContext>;
}

export const useLook = () => useContext(LookContext)!;

/** Makes a hook that returns these styles, built once for each look. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (look: Look) => T) {
  const sheets = new Map<Look, T>();
  return function useStyles() {
    const look = useLook();
    if (!sheets.has(look)) {
      sheets.set(look, StyleSheet.create(build(look)));
    }
    return sheets.get(look)!;
  };
}
