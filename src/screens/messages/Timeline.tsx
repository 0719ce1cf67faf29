import {useState} from 'react';
import {isSameDay} from 'date-fns';
import {FlatList, StyleSheet} from 'react-native';
import type {Conversation, Roster} from '@rallykin/core';
import {AppText, Badge, Button, Column, NotLoaded} from '../../components';
import {useAccount, useUnsent} from '../../context/Account';
import {useLastValue, useLive} from '../../context/hooks';
import {bodyOf, type OutgoingMessage} from '../../services/messages/sending';
import {FIRST_PAGE, liveTimeline, type TimelineItem} from '../../services/messages/timeline';
import {readableColumn, space} from '../../theme';
import {nearbyDay} from '../../utils/time';
import {NOT_WATCHED_LIVE} from '../account/Advice';
import {OpenCallCards} from '../call/OpenCallCards';
import {KeyNotices} from '../team/SafetyCode';
import {Bubble} from './Bubble';
import {othersIn} from './conversationWords';
import {EventLine} from './EventLine';

export function Timeline({conversation, roster}: {conversation: Conversation; roster: Roster}) {
  const account = useAccount();
  const [count, setCount] = useState(FIRST_PAGE);
  const timeline = useLive(liveTimeline(account, conversation, count));
  const page = useLastValue(timeline);
  const stored = page?.items ?? [];
  const unsent = useUnsent<OutgoingMessage>('message')
    .filter(
      ({id, content}) =>
        content.conversationId === conversation.id && !stored.some(item => item.id === id),
    )
    .map((job): TimelineItem => ({
      kind: 'message',
      id: job.id,
      senderId: account.user.id,
      createdAt: Date.now(),
      body: bodyOf(account, job),
    }))
    .reverse();
  const items = [...unsent, ...stored];

  const row = (item: TimelineItem, before?: TimelineItem) => (
    <Column style={styles.row}>
      {!(before && isSameDay(before.createdAt, item.createdAt)) && (
        <AppText variant="small" color="textMuted" centred>
          {nearbyDay(item.createdAt)}
        </AppText>
      )}
      {item.kind === 'message' ? (
        <Bubble message={item} roster={roster} isUnsent={unsent.includes(item)} />
      ) : (
        <EventLine event={item} kind={conversation.kind} />
      )}
    </Column>
  );

  const beginning = page?.hasOlder ? (
    // Doubling keeps the reads in step with how far back a person looks.
    <Button
      label="Show earlier messages"
      kind="outlined"
      busy={!timeline.value}
      onPress={() => setCount(count * 2)}
    />
  ) : (
    <>
      <Badge
        icon="lock-closed"
        label={`Only ${conversation.kind === 'group' ? 'this team' : 'you two'} can read these messages`}
        centred
      />
      <AppText variant="small" color="textMuted" centred>
        {NOT_WATCHED_LIVE}
      </AppText>
    </>
  );

  // The list is upside down, so its header is at the foot.
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => row(item, items[index + 1])}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <Column style={styles.row}>{page ? beginning : <NotLoaded {...timeline} />}</Column>
      }
      ListHeaderComponent={
        <Column style={styles.row}>
          <KeyNotices members={othersIn(conversation, roster, account.user.id)} />
          <OpenCallCards conversationId={conversation.id} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {...readableColumn, paddingHorizontal: space.l, paddingVertical: space.xs + 2},
});
