import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {AppText} from '../AppText';
import {Tappable} from '../Tappable';
import {Labelled} from './Labelled';
import {TextBox, type TextBoxProps} from './TextBox';

export interface FieldOf<Values extends FieldValues> {
  control: Control<Values, unknown, any>;
  name: FieldPath<Values>;
  hint?: string;
}

type Props<Values extends FieldValues> = FieldOf<Values> & TextBoxProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...box
}: Props<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Labelled label={box.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        invalid={fieldState.invalid}
        {...box}
      />
    </Labelled>
  );
}

export const NameField = <Values extends FieldValues>(props: Props<Values>) => (
  <TextField icon="person" autoCapitalize="words" autoCorrect={false} {...props} />
);

export const EmailField = <Values extends FieldValues>(props: Omit<Props<Values>, 'label'>) => (
  <TextField
    label="Email"
    icon="mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField<Values extends FieldValues>(props: Omit<Props<Values>, 'label'>) {
  const [shown, setShown] = useState(false);
  const toggle = shown ? 'Hide' : 'Show';
  return (
    <TextField
      label="Password"
      icon="lock-closed"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Tappable name={toggle} onPress={() => setShown(!shown)}>
          <AppText variant="small" color="link" bold centred>
            {toggle}
          </AppText>
        </Tappable>
      }
      {...props}
    />
  );
}
