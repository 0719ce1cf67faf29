import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  findMember,
  firstName,
  kindOf,
  teamTitle,
  type Conversation,
  type Roster,
} from '@rallykin/core';
import {
  AppText,
  Badge,
  Card,
  Column,
  fileLooks,
  IconDisc,
  MemberDisc,
  Row,
  Tappable,
  useLargeText,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useIsUnread} from '../../context/Inbox';
import {useCurrentTeam, useRoster} from '../../context/Team';
import {liveTimeline, type TimelineItem} from '../../services/messages/timeline';
import {timeOrDay} from '../../utils/time';
import {conversationTitle, othersIn} from './conversationWords';
import {eventWords} from './eventWords';

function previewOf(item: TimelineItem, {kind}: Conversation, roster: Roster, ownId: string) {
  if (item.kind !== 'message') {
    return eventWords(item, kind, ownId).headline;
  }
  const {body, senderId} = item;
  const sender =
    senderId === ownId ? 'You' : kind === 'group' && findMember(roster, senderId)?.displayName;
  const words =
    body?.text || (body?.file && fileLooks[kindOf(body.file.mime)].label) || 'Unreadable message';
  return sender ? `${firstName(sender)}: ${words}` : words;
}

export function ConversationCard({conversation}: {conversation: Conversation}) {
  const navigation = useNavigation();
  const account = useAccount();
  const ownId = account.user.id;
  const {id: conversationId, teamId, kind, updatedAt} = conversation;
  const roster = useRoster(teamId).value;
  const newest = useLive(liveTimeline(account, conversation, 1)).value?.items[0];
  const isUnread = useIsUnread()(conversation);
  const isOfCurrentTeam = useCurrentTeam().teamId === teamId;

  const title = roster ? conversationTitle(conversation, roster, ownId) : '…';
  const other = roster && kind === 'direct' ? othersIn(conversation, roster, ownId)[0] : undefined;
  // Two patients may share a first name, and two colleagues several patients.
  const whose =
    roster &&
    !isOfCurrentTeam &&
    (kind === 'group' ? roster.team.patientName : teamTitle(roster.team));
  const preview = newest && roster ? previewOf(newest, conversation, roster, ownId) : ' ';
  return (
    <Tappable
      name={[title, whose, isUnread && 'unread', preview.slice(0, 200)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', {teamId, conversationId})}>
      <Card>
        <Row>
          {!useLargeText() && (other ? <MemberDisc member={other} /> : <IconDisc icon="people" />)}
          <Column grow gap="none">
            <Row spread gap="xs">
              <AppText variant="label">{title}</AppText>
              <AppText variant="small" color="textMuted">
                {timeOrDay(updatedAt)}
              </AppText>
            </Row>
            {whose && (
              <AppText variant="small" color="link">
                {whose}
              </AppText>
            )}
            <Row gap="s">
              <AppText
                color={isUnread ? 'text' : 'textMuted'}
                numberOfLines={2}
                style={styles.preview}>
                {preview}
              </AppText>
              {isUnread && <Badge icon="ellipse" label="New" centred />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({preview: {flex: 1}});
