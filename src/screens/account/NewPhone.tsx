import {useState} from 'react';
import {Button, Card, ConfirmDialog, Explanation, Point, Screen} from '../../components';
import {useAccount} from '../../context/Account';
import {moveAccountToThisPhone} from '../../services/account/account';
import type {RouteProps} from '../../types/routes';
import {SetUpBar} from './SetUpBar';

export function NewPhone({navigation}: RouteProps<'NewPhone'>) {
  const account = useAccount();
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      header={<SetUpBar />}
      actions={
        <>
          <Button
            label="Enter my recovery code"
            icon="key"
            shape="tall"
            onPress={() => navigation.navigate('Recover')}
          />
          <Button label="Use this phone instead" kind="outlined" onPress={() => setAsking(true)} />
        </>
      }>
      <Explanation
        icon="phone-portrait"
        title="Is this a new phone?"
        text="Your recovery code brings everything here."
      />
      <Card title="Without the code">
        <Point
          icon="people"
          tint="success"
          text="You can still call, write, and open your team’s files."
        />
        <Point
          icon="lock-closed"
          tint="warning"
          text={`Your old messages${account.user.role === 'therapist' ? ' and library files' : ''} stay locked.`}
        />
      </Card>
      {asking && (
        <ConfirmDialog
          title="Move to this phone?"
          text="Rallykin stops on your other phone. Your team sees that you have a new one."
          confirmLabel="Yes, use this phone"
          onConfirm={() => moveAccountToThisPhone(account)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
