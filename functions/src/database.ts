import {initializeApp} from 'firebase-admin/app';
import {
  getFirestore,
  GrpcStatus,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  recordConverter,
  toStored,
  type CallSession,
  type Conversation,
  type ConversationEvent,
  type Exercise,
  type ExerciseLog,
  type Invite,
  type JournalEntry,
  type Notice,
  type Participant,
  type ProgramItem,
  type Team,
  type TeamMember,
  type TeamSummary,
  type TherapistProfile,
  type User,
} from '@rallykin/core';

export const db = getFirestore(initializeApp());

export const recordsAt = <T>(path: string) =>
  db.collection(path).withConverter<T>(recordConverter<T>());

export const users = recordsAt<User>('users');
export const therapistProfiles = recordsAt<TherapistProfile>('therapistProfiles');
export const teams = recordsAt<Team>('teams');
export const teamMembers = recordsAt<TeamMember>('teamMembers');
export const invites = recordsAt<Invite>('invites');
export const conversations = recordsAt<Conversation>('conversations');
export const callSessions = recordsAt<CallSession>('callSessions');

export const exercises = recordsAt<Exercise>('exercises');
export const programItems = recordsAt<ProgramItem>('programItems');
export const exerciseLogs = recordsAt<ExerciseLog>('exerciseLogs');
export const journalEntries = recordsAt<JournalEntry>('journalEntries');
export const teamSummaries = recordsAt<TeamSummary>('teamSummaries');
export const notices = recordsAt<Notice>('notices');

export const memberRow = (teamId: string, userId: string) => teamMembers.doc(`${teamId}_${userId}`);
export const eventsOf = (conversationId: string) =>
  recordsAt<ConversationEvent>(`conversations/${conversationId}/events`);
export const participantsOf = (callId: string) =>
  recordsAt<Participant>(`callSessions/${callId}/participants`);

// The SDK resends a query whose transaction lost a lock, and takes the answer to that as final.
function asAborted(error: Error): never {
  const lostItsLock = error.message.includes('Transaction is invalid or closed');
  throw lostItsLock ? Object.assign(error, {code: GrpcStatus.ABORTED}) : error;
}

// A whole family may race for one seat, so allow more tries than the default five.
export const inTransaction = <T>(work: (tx: Transaction) => Promise<T>) =>
  db.runTransaction(tx => work(tx).catch(asAborted), {maxAttempts: 10});

export const readOne = async <T>(tx: Transaction, ref: DocumentReference<T>) =>
  (await tx.get(ref)).data();

export const readAll = async <T>(tx: Transaction, query: Query<T>) =>
  (await tx.get(query)).docs.map(found => found.data());

export function change<T>(tx: Transaction, ref: DocumentReference<T>, fields: Partial<T>) {
  tx.update(ref, toStored(fields));
}
