import {useState} from 'react';
import {Button, Card, ConfirmDialog, Explanation, Point, Screen} from '../../components';
import {useAccount} from '../../context/Account';
import {moveAccountToThisPhone} from '../../services/account/account';
import {SetUpBar} from './SetUpBar';

export function NewPhone() {
  const account = useAccount();
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      header={<SetUpBar />}
      actions={
        <Button label="Use this phone instead" shape="tall" onPress={() => setAsking(true)} />
      }>
      <Explanation
        icon="phone-portrait"
        title="Is this a new phone?"
        text="Your private key is on another phone. This one does not have it."
      />
      <Card title="If you use this phone instead">
        <Point icon="people" tint="success" text="You keep your teams, and can call them." />
        <Point icon="lock-closed" tint="warning" text="Your old messages cannot be read here." />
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
