import {signUpForm} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  EmailField,
  Explanation,
  PasswordField,
  Problem,
  Screen,
  useCheckedForm,
} from '../../components';
import {signUp} from '../../services/account/signIn';
import type {RouteProps} from '../../types/routes';

const introductions = {
  therapist: {icon: 'medkit', text: 'Then you add your discipline and registration.'},
  invite: {icon: 'ticket', text: 'Then you enter your code and meet your team.'},
} as const;

export function SignUp({route}: RouteProps<'SignUp'>) {
  const {path} = route.params;
  const form = useCheckedForm(signUpForm, {email: '', password: ''}, login => signUp(login, path));
  return (
    <Screen
      header={<BackBar title="New account" />}
      actions={
        <Button label="Create account" shape="tall" busy={form.busy} onPress={form.submit} />
      }>
      <Explanation title="First, make your account" {...introductions[path]} />
      <Card>
        <EmailField control={form.control} name="email" />
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="new-password"
          hint="8 characters or more"
          onSubmitEditing={form.submit}
        />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
