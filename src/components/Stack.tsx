import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

const spacing = (gap: Props['gap'] = 'm') => ({gap: gap === 'none' ? 0 : space[gap]});

export function Column({gap, grow, centred, style, ...view}: Props & {centred?: boolean}) {
  return (
    <View style={[spacing(gap), grow && styles.grow, centred && styles.centred, style]} {...view} />
  );
}

/** With `spread`, the ends sit apart, and wrap when large text leaves no room. */
export function Row({gap, grow, spread, style, ...view}: Props & {spread?: boolean}) {
  return (
    <View
      style={[styles.row, spacing(gap), grow && styles.grow, spread && styles.spread, style]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  spread: {justifyContent: 'space-between', flexWrap: 'wrap'},
  centred: {alignItems: 'center'},
  grow: {flex: 1},
});
