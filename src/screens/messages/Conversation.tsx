import {counted} from '@rallykin/core';
import {BackBar, Loaded, Screen} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useRoster} from '../../context/Team';
import {liveConversation, liveEvents} from '../../services/messages/conversations';
import type {RouteProps} from '../../types/routes';
import {CallButton} from '../call/CallButton';
import {OpenCallCards} from '../call/OpenCallCards';
import {KeyNotices} from '../team/SafetyCode';
import {conversationTitle, othersIn} from './conversationTitle';
import {EventLine} from './EventLine';

export function Conversation({route}: RouteProps<'Conversation'>) {
  const {teamId, conversationId} = route.params;
  const ownId = useAccount().user.id;
  const conversation = useLive(liveConversation(conversationId)).value;
  const roster = useRoster(teamId).value;
  const events = useLive(conversation ? liveEvents(conversation, ownId, 30) : null);
  const others = conversation && roster ? othersIn(conversation, roster, ownId) : [];
  const title =
    conversation && roster ? conversationTitle(conversation, roster, ownId) : 'Conversation';
  const header = (
    <BackBar title={title} subtitle={counted(others.length + 1, 'person', 'people')}>
      {others.length > 0 && <CallButton target={{teamId, conversationId, title}} />}
    </BackBar>
  );
  return (
    <Screen header={header} actions={<OpenCallCards conversationId={conversationId} />}>
      <Loaded data={events}>
        {newestFirst =>
          [...newestFirst]
            .reverse()
            .map(event => <EventLine key={event.id} event={event} kind={conversation!.kind} />)
        }
      </Loaded>
      <KeyNotices members={others} />
    </Screen>
  );
}
