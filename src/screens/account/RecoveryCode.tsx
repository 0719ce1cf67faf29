import {useState} from 'react';
import {Share} from 'react-native';
import {spacedCode} from '@rallykin/core';
import {
  BackBar,
  Badge,
  Button,
  Card,
  CodeBox,
  Explanation,
  Loaded,
  Point,
  Problem,
  Screen,
  toast,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useAction, useLive} from '../../context/hooks';
import {
  liveBackups,
  newRecoveryCode,
  savedRecoveryCode,
  saveRecoveryCode,
} from '../../services/keys/recovery';
import type {RouteProps} from '../../types/routes';

export function RecoveryCode({navigation}: RouteProps<'RecoveryCode'>) {
  const account = useAccount();
  const backups = useLive(liveBackups(account.user.id));
  const [newCode] = useState(newRecoveryCode);
  const saved = backups.value && savedRecoveryCode(account, backups.value);
  const code = spacedCode(saved ?? newCode);
  // A copy must never leave the phone before the code works.
  const {run, busy, problem} = useAction(async (then: () => unknown) => {
    if (!saved) {
      await saveRecoveryCode(account, newCode);
      toast('Your recovery code is ready');
    }
    await then();
  });
  const actions = backups.value && (
    <>
      <Problem text={problem} />
      <Button
        label={saved ? 'Done' : 'I have written it down'}
        icon="checkmark"
        shape="tall"
        busy={busy}
        onPress={() => run(navigation.goBack)}
      />
      <Button
        label="Keep a copy"
        icon="share-social"
        kind="outlined"
        onPress={() => run(() => Share.share({message: `Rallykin recovery code: ${code}`}))}
      />
    </>
  );
  return (
    <Screen header={<BackBar title="Recovery code" />} actions={actions}>
      <Explanation icon="key" title="In case you lose this phone" />
      <Loaded data={backups}>
        {() => (
          <Card>
            <CodeBox testID="recoveryCode" groups={code.split(' ')} />
            {saved && <Badge icon="shield-checkmark" tint="success" label="Ready to use" centred />}
            <Point icon="phone-portrait" text="It opens your messages and files on a new phone." />
            <Point
              icon="lock-closed"
              text="Keep it away from this phone. Nobody can replace it for you."
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
