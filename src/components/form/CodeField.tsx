import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {TextBoxProps} from './TextBox';
import {TextField, type FieldOf} from './TextField';

export const CodeField = <Values extends FieldValues>(props: FieldOf<Values> & TextBoxProps) => (
  <TextField
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    maxFontSizeMultiplier={1.25}
    style={[styles.code, props.multiline && styles.long]}
    {...props}
  />
);

const styles = StyleSheet.create({
  code: {minHeight: 88, fontSize: 24, fontWeight: '700', letterSpacing: 2, textAlign: 'center'},
  long: {minHeight: 140},
});
