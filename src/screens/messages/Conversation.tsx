import {useEffect} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {counted, teamTitle} from '@rallykin/core';
import {BackBar, Callout, NotLoaded, Screen, ScreenFrame} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useIsUnread} from '../../context/Inbox';
import {useRoster} from '../../context/Team';
import {liveConversation, markRead} from '../../services/messages/conversations';
import type {RouteProps} from '../../types/routes';
import {CallButton} from '../call/CallButton';
import {Composer} from './Composer';
import {conversationTitle, othersIn} from './conversationWords';
import {Timeline} from './Timeline';

export function Conversation({route}: RouteProps<'Conversation'>) {
  const {teamId, conversationId} = route.params;
  const ownId = useAccount().user.id;
  const {value: conversation, ...loading} = useLive(liveConversation(teamId, conversationId));
  const {value: roster, ...loadingRoster} = useRoster(teamId);
  const isUnread = useIsUnread();
  const isBeingRead = useIsFocused() && conversation && isUnread(conversation);
  useEffect(() => {
    if (isBeingRead) {
      markRead(conversation, ownId);
    }
  }, [isBeingRead, conversation, ownId]);

  if (!conversation || !roster) {
    return (
      <Screen header={<BackBar title="Conversation" />}>
        <NotLoaded {...(conversation ? loadingRoster : loading)} />
      </Screen>
    );
  }

  const others = othersIn(conversation, roster, ownId);
  const title = conversationTitle(conversation, roster, ownId);
  const isArchived = roster.team.status === 'archived';
  const isOpen = !isArchived && others.length > 0;
  const subtitle =
    conversation.kind === 'group'
      ? counted(others.length + 1, 'person', 'people')
      : teamTitle(roster.team);
  const header = (
    <BackBar title={title} subtitle={subtitle}>
      {isOpen && <CallButton target={{teamId, conversationId, title}} />}
    </BackBar>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenFrame header={header}>
        <Timeline conversation={conversation} roster={roster} />
        {isOpen ? (
          <Composer conversation={conversation} others={others} />
        ) : (
          <Callout
            text={
              isArchived
                ? 'Patient left. These messages can only be read.'
                : 'Nobody else is in this conversation.'
            }
          />
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
