import {useState} from 'react';
import {signInForm} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  EmailField,
  Explanation,
  Point,
  Problem,
  Screen,
  useCheckedForm,
} from '../../components';
import {sendResetLink} from '../../services/account/signIn';
import type {RouteProps} from '../../types/routes';

const resetForm = signInForm.pick({email: true});

export function ResetPassword({navigation, route}: RouteProps<'ResetPassword'>) {
  const [sentTo, setSentTo] = useState<string>();
  const form = useCheckedForm(resetForm, route.params, async ({email}) => {
    await sendResetLink(email);
    setSentTo(email);
  });
  const header = <BackBar title="Reset password" />;

  return sentTo ? (
    <Screen
      header={header}
      actions={<Button label="Back to sign in" shape="tall" onPress={navigation.goBack} />}>
      <Explanation
        icon="mail-open"
        tint="success"
        title="Check your email"
        text={`If ${sentTo} has an account, a link is on its way.`}
      />
      <Card>
        <Point icon="link" text="Open the link and choose a new password." />
        <Point icon="search" text="No email? Look in your junk folder." />
      </Card>
    </Screen>
  ) : (
    <Screen
      header={header}
      actions={
        <Button label="Send the link" shape="tall" busy={form.busy} onPress={form.submit} />
      }>
      <Explanation
        icon="key"
        title="Choose a new password"
        text="We will email you a link. You will lose nothing."
      />
      <Card>
        <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
