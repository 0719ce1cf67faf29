import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Conversation, ConversationEvent, Message, MessageBody} from '@rallykin/core';
import {recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {liveRecords} from '../backend/liveRecords';
import type {KeyOwner} from '../keys/envelopes';
import {openMessage} from './messageSeal';
import {SenderKeys} from './SenderKeys';

export interface OpenedMessage extends Pick<Message, 'id' | 'senderId' | 'createdAt'> {
  kind: 'message';
  /** Null if it is unreadable. */
  body: MessageBody | null;
  /** The public key that vouches for it. */
  senderKey?: string;
}

export type TimelineItem = OpenedMessage | ConversationEvent;

export const FIRST_PAGE = 30;

const openedBefore = new WeakMap<Message, OpenedMessage>();

async function open(owner: KeyOwner, conversation: Conversation, message: Message) {
  if (!openedBefore.has(message)) {
    const {id, senderId, createdAt} = message;
    const found = await SenderKeys.of(owner, conversation.teamId, conversation.id).find(
      owner,
      message,
    );
    const body = found && openMessage(found.key, conversation.id, message);
    openedBefore.set(message, {
      kind: 'message',
      id,
      senderId,
      createdAt,
      body,
      senderKey: found?.envelope.senderKey,
    });
  }
  return openedBefore.get(message)!;
}

/** The newest messages and announcements since this person joined, newest first. */
export function liveTimeline(owner: KeyOwner, conversation: Conversation, count: number) {
  const {id, teamId, joinedAt} = conversation;
  const since = joinedAt[owner.user.id] ?? 0;
  const newest = <T>(part: string) =>
    liveRecords(
      `${part}/${id}/${since}/${count}`,
      query(
        recordsAt<T>(`conversations/${id}/${part}`),
        where('createdAt', '>=', new Date(since)),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
      count <= FIRST_PAGE ? [teamId, `${count}-${part}-${id}`] : undefined,
    );

  return Live.shared<{items: TimelineItem[]; hasOlder: boolean}>(
    `timeline/${id}/${since}/${count}`,
    (emit, fail) => {
      let latest: unknown;
      const stored = Live.joined(`storedTimeline/${id}/${since}/${count}`, () => ({
        messages: newest<Message>('messages'),
        events: newest<ConversationEvent>('events'),
      }));
      return stored.follow(page => {
        latest = page;
        Promise.all(page.messages.map(message => open(owner, conversation, message))).then(
          messages => {
            if (latest === page) {
              const items = [...messages, ...page.events].sort((a, b) => b.createdAt - a.createdAt);
              emit({
                items: items.slice(0, count),
                hasOlder: page.messages.length + page.events.length >= count,
              });
            }
          },
          fail,
        );
      }, fail);
    },
  );
}
