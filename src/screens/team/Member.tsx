import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  findMember,
  firstName,
  refusalSentences,
  removalRefusal,
  seatOf,
  teamTitle,
  type TeamMember,
} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  ChoiceRow,
  ConfirmDialog,
  EmptyBox,
  IconDisc,
  ListRow,
  Loaded,
  Nameplate,
  Problem,
  Screen,
  SeatBadge,
  toast,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useSwitchboard} from '../../context/Calls';
import {useAction} from '../../context/hooks';
import {useRoster} from '../../context/Team';
import {openDirectConversation} from '../../services/messages/conversations';
import {removeMember} from '../../services/teams/teams';
import type {RouteProps} from '../../types/routes';
import {KeyNotices, SafetyCode} from './SafetyCode';

function Contact({member}: {member: TeamMember}) {
  const navigation = useNavigation();
  const switchboard = useSwitchboard();
  const name = firstName(member.displayName);
  const call = useAction(async () =>
    switchboard.call({...(await openDirectConversation(member)), title: member.displayName}),
  );
  const talk = useAction(async () =>
    navigation.navigate('Conversation', await openDirectConversation(member)),
  );
  return (
    <>
      <Button label={`Call ${name}`} icon="videocam" busy={call.busy} onPress={call.run} />
      <Button
        label={`Message ${name}`}
        icon="chatbubbles"
        kind="outlined"
        busy={talk.busy}
        onPress={talk.run}
      />
      <Problem text={call.problem ?? talk.problem} />
    </>
  );
}

function Removal({member, isSelf}: {member: TeamMember; isSelf: boolean}) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [endItems, setEndItems] = useState(false);
  const remove = async () => {
    await removeMember(member, endItems);
    if (!isSelf) {
      toast(`${member.displayName} was removed`);
      navigation.goBack();
    }
  };
  return (
    <>
      <Button
        label={isSelf ? 'Leave this team' : 'Remove from team'}
        icon={isSelf ? 'exit-outline' : 'person-remove'}
        kind="dangerOutlined"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={isSelf ? 'Leave this team?' : `Remove ${member.displayName}?`}
          text={`${isSelf ? 'You' : 'They'} lose access at once, and the team is told. Past messages stay with the team.`}
          confirmLabel={isSelf ? 'Yes, leave' : 'Yes, remove'}
          onConfirm={remove}
          onClose={() => setAsking(false)}>
          {isSelf && member.discipline && (
            <>
              <ChoiceRow
                title="Keep my exercises running"
                detail="They pass to the next therapist"
                chosen={!endItems}
                onChoose={() => setEndItems(false)}
              />
              <ChoiceRow
                title="End my exercises"
                chosen={endItems}
                onChoose={() => setEndItems(true)}
              />
            </>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

function MemberCards({member, me, isOpen}: {member: TeamMember; me: TeamMember; isOpen: boolean}) {
  const isSelf = member === me;
  return (
    <>
      <Card>
        <Nameplate name={member.displayName}>
          <SeatBadge seat={seatOf(member)} />
        </Nameplate>
        {member.regNumber && (
          <ListRow
            leading={<IconDisc icon="ribbon" />}
            title={`${member.regBody} ${member.regNumber}`}
            detail="Self-declared registration"
          />
        )}
        {!isSelf && isOpen && <Contact member={member} />}
      </Card>
      {!removalRefusal(me, member) && <Removal member={member} isSelf={isSelf} />}
      {!isSelf && (
        <Card title="Safety code">
          <KeyNotices members={[member]} />
          <SafetyCode member={member} />
        </Card>
      )}
    </>
  );
}

export function Member({route}: RouteProps<'Member'>) {
  const {teamId, userId} = route.params;
  const ownId = useAccount().user.id;
  const data = useRoster(teamId);
  return (
    <Screen header={<BackBar title={data.value ? teamTitle(data.value.team) : 'Team'} />}>
      <Loaded data={data}>
        {roster => {
          const [member, me] = [findMember(roster, userId), findMember(roster, ownId)];
          return member && me ? (
            <MemberCards member={member} me={me} isOpen={roster.team.status === 'active'} />
          ) : (
            <EmptyBox icon="person-remove" title={refusalSentences.memberGone} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
