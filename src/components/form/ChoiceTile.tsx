import type {DimensionValue} from 'react-native';
import type {ReactNode} from 'react';
import {radius, space, themedStyles, type ColorName} from '../../theme';
import {Tappable} from '../Tappable';

interface Props {
  name: string;
  role?: 'radio' | 'checkbox';
  chosen: boolean;
  /** Its width in a wrapping row, before the room that is left is shared out. */
  basis: DimensionValue;
  onPress(): void;
  /** Is given the colour to draw in. */
  children(ink: ColorName): ReactNode;
}

export function ChoiceTile({name, role = 'radio', chosen, basis, onPress, children}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      name={name}
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen, {flexBasis: basis}]}>
      {children(chosen ? 'onAction' : 'text')}
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.medium,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.action, backgroundColor: colors.action},
}));
