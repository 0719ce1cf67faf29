import {signInForm} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  PasswordField,
  Point,
  Problem,
  Screen,
  toast,
  useCheckedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {deleteAccount} from '../../services/account/leaving';

const passwordForm = signInForm.pick({password: true});

const consequences = {
  therapist: {
    goes: 'Your registration and your exercise library.',
    stays: 'What you prescribed keeps running, for the next therapist.',
  },
  patient: {
    goes: 'Your team closes, and your family lose access.',
    stays: 'Your therapists keep your details, program and journal, to read only.',
  },
  family: {goes: 'Your place as a family member.', stays: 'The exercises that you logged.'},
};

export function DeleteAccount() {
  const account = useAccount();
  const {role, seats} = account.user;
  const roles = [...new Set([role!, ...Object.values(seats).map(seat => seat.role)])];
  const form = useCheckedForm(passwordForm, {password: ''}, async ({password}) => {
    await deleteAccount(account, password);
    toast('Your account has been deleted');
  });
  return (
    <Screen
      header={<BackBar title="Delete account" />}
      actions={
        <Button
          label="Delete for ever"
          icon="trash"
          kind="danger"
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Card title="What goes">
        <Point icon="key" tint="danger" text="Your sign-in, your keys and anything not yet sent." />
        {roles.map(one => (
          <Point key={one} icon="trash" tint="danger" text={consequences[one].goes} />
        ))}
      </Card>
      <Card title="What stays">
        <Point icon="chatbubbles" text="Your name, and the messages and files that you sent." />
        {roles.map(one => (
          <Point key={one} icon="archive" text={consequences[one].stays} />
        ))}
      </Card>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          hint="To show that it is you"
          autoComplete="off"
        />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
