import {z} from 'zod';
import {recoveryCode} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  CodeField,
  Explanation,
  Loaded,
  Problem,
  Screen,
  toast,
  useCheckedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {liveBackups, recoverKeys} from '../../services/keys/recovery';
import type {RouteProps} from '../../types/routes';

const recoveryForm = z.object({code: recoveryCode});

export function Recover({navigation}: RouteProps<'Recover'>) {
  const account = useAccount();
  const backups = useLive(liveBackups(account.user.id));
  const form = useCheckedForm(recoveryForm, {code: ''}, async ({code}) => {
    const wasLockedOut = !account.keyring.holds(account.user.publicKey);
    await recoverKeys(account, code, backups.value ?? []);
    toast('Your messages and files are back');
    if (!wasLockedOut) {
      navigation.goBack();
    }
  });
  return (
    <Screen
      header={<BackBar title="Recover" />}
      actions={
        <Button
          label="Unlock"
          icon="lock-open"
          shape="tall"
          disabled={!backups.value}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Explanation
        icon="key"
        title="Enter your recovery code"
        text="It has 24 letters and numbers."
      />
      <Loaded data={backups}>
        {() => (
          <Card>
            <CodeField control={form.control} name="code" label="Recovery code" multiline />
            <Problem text={form.problem} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
