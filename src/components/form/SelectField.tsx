import {Picker} from '@react-native-picker/picker';
import {useController, type FieldValues} from 'react-hook-form';
import {themedStyles, useLook} from '../../theme';
import {FieldBox, Labelled} from './Labelled';
import type {FieldOf} from './TextField';

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  label: string;
  /** Labels by value. */
  options: Record<string, string>;
}

export function SelectField<Values extends FieldValues>(props: Props<Values>) {
  const {control, name, label, hint, options} = props;
  const styles = useStyles();
  const {colors} = useLook();
  const {field, fieldState} = useController({control, name});
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <FieldBox invalid={fieldState.invalid}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={field.value ?? ''}
          onValueChange={value => field.onChange(value)}
          dropdownIconColor={colors.link}
          style={styles.picker}
          itemStyle={styles.wheelItem}>
          {Object.entries({'': 'Choose one', ...options}).map(([value, words]) => (
            <Picker.Item key={value} label={words} value={value} style={styles.menuItem} />
          ))}
        </Picker>
      </FieldBox>
    </Labelled>
  );
}

const useStyles = themedStyles(({colors, target, text}) => ({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    borderWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontSize: text.body,
  },
  menuItem: {fontSize: text.body},
  wheelItem: {height: 132, color: colors.text, fontSize: text.body},
}));
