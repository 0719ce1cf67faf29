import {BackBar, Button, Card, Explanation, Point, Problem, Screen} from '../../components';
import {useAccount} from '../../context/Account';
import {useAction} from '../../context/hooks';
import {acknowledgeAdvice} from '../../services/account/account';
import {SetUpBar} from './SetUpBar';

export const NOT_WATCHED_LIVE =
  'Nobody watches this app live. In an emergency, call the emergency services.';

const AdviceNotice = () => (
  <>
    <Explanation icon="medkit" title="Keep asking your clinician" />
    <Card>
      <Point
        icon="chatbubbles"
        text="Seek a doctor’s or clinician’s advice as well as using this app."
      />
      <Point icon="help-circle" text="Ask them before you make any medical decision." />
      <Point icon="call" tint="warning" text={NOT_WATCHED_LIVE} />
    </Card>
  </>
);

export const Advice = () => (
  <Screen header={<BackBar title="Clinical advice" />}>
    <AdviceNotice />
  </Screen>
);

export function AcknowledgeAdvice() {
  const {id} = useAccount().user;
  const {run, busy, problem} = useAction(() => acknowledgeAdvice(id));
  return (
    <Screen
      header={<SetUpBar />}
      actions={
        <Button label="I understand" icon="checkmark" shape="tall" busy={busy} onPress={run} />
      }>
      <AdviceNotice />
      <Problem text={problem} />
    </Screen>
  );
}
