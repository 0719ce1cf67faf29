import {Button, Card, IconDisc, ListRow} from '../../components';
import {useAccount} from '../../context/Account';
import {useOpenCalls, useSwitchboard} from '../../context/Calls';
import {whoIs} from './callWords';

/** A way into each call that is going on, or only into one conversation's. */
export function OpenCallCards({conversationId}: {conversationId?: string}) {
  const switchboard = useSwitchboard();
  const {seats} = useAccount().user;
  return useOpenCalls()
    .filter(call => !conversationId || call.conversationId === conversationId)
    .map(call => {
      const team = seats[call.teamId]?.role === 'patient' ? 'Your team' : call.teamTitle;
      return (
        <Card key={call.callId}>
          <ListRow
            leading={<IconDisc icon="videocam" tint="success" />}
            title={call.kind === 'group' ? `${team} is on a call` : 'A call is waiting for you'}
            detail={whoIs(call.present, 'there')}
          />
          <Button label="Join the call" onPress={() => switchboard.call(call)} />
        </Card>
      );
    });
}
