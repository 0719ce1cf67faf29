import {user as userSchema} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  NameField,
  Problem,
  Screen,
  toast,
  useCheckedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {rename} from '../../services/account/account';
import type {RouteProps} from '../../types/routes';

const nameForm = userSchema.pick({displayName: true});

export function EditName({navigation}: RouteProps<'EditName'>) {
  const {id, displayName} = useAccount().user;
  const form = useCheckedForm(nameForm, {displayName}, async clean => {
    await rename(id, clean.displayName);
    toast('Name saved');
    navigation.goBack();
  });
  return (
    <Screen
      header={<BackBar title="Change name" />}
      actions={<Button label="Save" shape="tall" busy={form.busy} onPress={form.submit} />}>
      <Card>
        <NameField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="Everyone in your team sees this."
          onSubmitEditing={form.submit}
        />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
