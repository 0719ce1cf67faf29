import {z} from 'zod';
import {seat} from './accounts';
import {instant, recordId, version} from './records';

export const conversation = z.object({
  v: version,
  /** The team's own conversation has the team's id. */
  id: recordId,
  teamId: recordId,
  kind: z.enum(['group', 'direct']),
  memberIds: z.array(recordId),
  chatChannelId: recordId,
  /** Rises whenever the members or their keys change. */
  epoch: z.int(),
  /** By member. Nothing from before this instant can be read. */
  joinedAt: z.record(recordId, instant),
  liveCallId: recordId.nullable(),
  /** When the newest message or announcement came. */
  updatedAt: instant,
  /** By member: the same, leaving out what they did themselves. */
  newsAt: z.record(recordId, instant),
});
export type Conversation = z.infer<typeof conversation>;

export const directConversationId = (teamId: string, one: string, other: string) =>
  [teamId, ...[one, other].sort()].join('_');

const person = {userId: recordId, name: z.string()};

/** What the server announces in a conversation. */
export const announcement = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('joined'), ...person, seat}),
  z.object({kind: z.literal('left'), ...person}),
  z.object({kind: z.literal('patientLeft'), ...person}),
  z.object({kind: z.literal('removed'), ...person, byName: z.string()}),
  /** The person started the call. It was missed by everyone who is not in `joinedIds`. */
  z.object({kind: z.literal('call'), ...person, joinedIds: z.array(recordId), seconds: z.int()}),
]);
export type Announcement = z.infer<typeof announcement>;

export type ConversationEvent = Announcement & {v: 1; id: string; createdAt: number};
