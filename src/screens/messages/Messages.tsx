import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {inSeatOrder, seatLabel, seatOf, type TeamMember} from '@rallykin/core';
import {
  Button,
  Dialog,
  EmptyBox,
  Heading,
  ListRow,
  ListScreen,
  MemberDisc,
  NotLoaded,
  Problem,
  Row,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useAction, useLastValue, useLive} from '../../context/hooks';
import {useCurrentTeam, useRoster} from '../../context/Team';
import {
  CONVERSATIONS_PER_PAGE,
  liveConversations,
  openDirectConversation,
} from '../../services/messages/conversations';
import {OpenCallCards} from '../call/OpenCallCards';
import {HomeBar} from '../team/HomeBar';
import {ConversationCard} from './ConversationCard';

function ChoosePerson({teamId, onClose}: {teamId: string; onClose(): void}) {
  const navigation = useNavigation();
  const ownId = useAccount().user.id;
  const others = useRoster(teamId).value?.members.filter(({userId}) => userId !== ownId) ?? [];
  const opening = useAction(async (member: TeamMember) => {
    navigation.navigate('Conversation', await openDirectConversation(member));
    onClose();
  });
  return (
    <Dialog title="Write to one person" onClose={onClose}>
      {inSeatOrder(others).map(member => (
        <ListRow
          key={member.userId}
          leading={<MemberDisc member={member} />}
          title={member.displayName}
          detail={seatLabel(seatOf(member))}
          onPress={() => opening.run(member)}
        />
      ))}
      <Problem text={opening.problem} />
      <Button label="Cancel" kind="outlined" busy={opening.busy} onPress={onClose} />
    </Dialog>
  );
}

export function Messages() {
  const {teamId} = useCurrentTeam();
  const [count, setCount] = useState(CONVERSATIONS_PER_PAGE);
  const [choosing, setChoosing] = useState(false);
  const newest = useLive(liveConversations(useAccount().user.id, count));
  const conversations = useLastValue(newest);
  return (
    <ListScreen
      header={<HomeBar />}
      items={conversations ?? []}
      rowFor={conversation => <ConversationCard conversation={conversation} />}
      onEndReached={() => conversations?.length === count && setCount(count * 2)}>
      <Row spread>
        <Heading variant="title">Messages</Heading>
        {teamId && (
          <Button
            label="New"
            name="New message"
            icon="create"
            shape="pill"
            onPress={() => setChoosing(true)}
          />
        )}
      </Row>
      <OpenCallCards />
      {!conversations && <NotLoaded {...newest} />}
      {conversations?.length === 0 && (
        <EmptyBox
          icon="chatbubbles"
          title="No conversations yet"
          text="Each patient’s team gets one when you add them."
        />
      )}
      {choosing && teamId && <ChoosePerson teamId={teamId} onClose={() => setChoosing(false)} />}
    </ListScreen>
  );
}
