import {signInForm} from '@rallykin/core';
import {
  AppText,
  Button,
  Column,
  EmailField,
  Heading,
  PasswordField,
  Problem,
  Screen,
  useCheckedForm,
} from '../../components';
import {signIn} from '../../services/account/signIn';
import {radius, space, themedStyles} from '../../theme';
import type {RouteProps} from '../../types/routes';
import {Brandplate} from './Brandplate';

export function Welcome({navigation}: RouteProps<'Welcome'>) {
  const form = useCheckedForm(signInForm, {email: '', password: ''}, signIn);
  return (
    <Screen ground="brand">
      <Brandplate />
      <Column gap="s" style={useStyles().card}>
        <Heading variant="title">Sign in</Heading>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <Button
          label="Forgot your password?"
          kind="plain"
          onPress={() => navigation.navigate('ResetPassword', {email: form.getValues('email')})}
        />
        <Problem text={form.problem} />
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        <AppText color="textMuted" centred>
          New to Rallykin?
        </AppText>
        <Button
          label="I have an invite code"
          icon="ticket-outline"
          kind="outlined"
          onPress={() => navigation.navigate('SignUp', {path: 'invite'})}
        />
        <Button
          label="I am a therapist"
          icon="medkit-outline"
          kind="outlined"
          onPress={() => navigation.navigate('SignUp', {path: 'therapist'})}
        />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {padding: space.l + space.xs, borderRadius: radius.huge, backgroundColor: colors.card},
}));
