import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {space, themedStyles, useLook} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {useLargeText} from '../useLargeText';
import {FieldBox} from './Labelled';

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({label, icon, invalid, trailing, style, ...input}: TextBoxProps) {
  const styles = useStyles();
  const {colors, scheme} = useLook();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox invalid={invalid} focused={focused}>
      {!useLargeText() && icon && <Icon name={icon} size={22} />}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, input.multiline && styles.multiline, style]}
        {...input}
      />
      {trailing}
    </FieldBox>
  );
}

const useStyles = themedStyles(({colors, target, text}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    color: colors.text,
    fontSize: text.body,
    // The box round it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 120, paddingVertical: space.m, textAlignVertical: 'top'},
}));
