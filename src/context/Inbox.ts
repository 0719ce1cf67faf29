import type {Conversation} from '@rallykin/core';
import {isUnread, liveConversations, liveReadMarks} from '../services/messages/conversations';
import {liveNotices} from '../services/program/notices';
import {useAccount} from './Account';
import {useLive} from './hooks';

export function useIsUnread() {
  const {id} = useAccount().user;
  const marks = useLive(liveReadMarks(id)).value;
  return (conversation: Conversation) => marks !== undefined && isUnread(conversation, id, marks);
}

/** Among the newest conversations, which is where anything unread will be. */
export function useUnreadCount() {
  const newest = useLive(liveConversations(useAccount().user.id)).value ?? [];
  return newest.filter(useIsUnread()).length;
}

export function useNotices(teamId: string) {
  const notices = useLive(liveNotices(teamId, useAccount().user.id));
  return {...notices, unread: notices.value?.filter(({read}) => !read) ?? []};
}
