import {useNavigation} from '@react-navigation/native';
import type {Conversation} from '@rallykin/core';
import {Card, EmptyBox, Heading, IconDisc, ListRow, ListScreen, NotLoaded} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useCurrentTeam, useRoster} from '../../context/Team';
import {liveConversations} from '../../services/messages/conversations';
import {timeOrDay} from '../../utils/time';
import {OpenCallCards} from '../call/OpenCallCards';
import {HomeBar} from '../team/HomeBar';
import {conversationTitle} from './conversationTitle';

function ConversationCard({conversation}: {conversation: Conversation}) {
  const navigation = useNavigation();
  const ownId = useAccount().user.id;
  const {id: conversationId, teamId, kind, updatedAt} = conversation;
  const roster = useRoster(teamId).value;
  return (
    <Card>
      <ListRow
        leading={<IconDisc icon={kind === 'group' ? 'people' : 'person'} />}
        title={roster ? conversationTitle(conversation, roster, ownId) : '…'}
        detail={timeOrDay(updatedAt)}
        onPress={() => navigation.navigate('Conversation', {teamId, conversationId})}
      />
    </Card>
  );
}

export function Messages() {
  const {teamId} = useCurrentTeam();
  const all = useLive(liveConversations(useAccount().user.id));
  const shown = all.value
    ?.filter(one => !teamId || one.teamId === teamId)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  return (
    <ListScreen
      header={<HomeBar />}
      items={shown ?? []}
      rowFor={one => <ConversationCard conversation={one} />}>
      <Heading variant="title">Messages</Heading>
      <OpenCallCards />
      {!shown && <NotLoaded {...all} />}
      {shown?.length === 0 && (
        <EmptyBox
          icon="chatbubbles"
          title="No conversations yet"
          text="Each patient’s team gets one when you add them."
        />
      )}
    </ListScreen>
  );
}
