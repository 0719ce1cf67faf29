import {serverTimestamp, setDoc, updateDoc} from 'firebase/firestore';
import {v4 as uuid} from 'uuid';
import {unawaited, type CallSession, type Participant, type Roster} from '@rallykin/core';
import {userRecord} from '../account/account';
import {recordAt, recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {liveMemberRecord, hopefulRecords, recordsListing} from '../backend/liveRecords';
import {liveRoster} from '../teams/teams';

/** All that the server knows of a live call. */
export interface CallScene {
  session: CallSession;
  participants: Participant[];
  roster: Roster;
}

export const liveCallSessions = (userId: string) =>
  hopefulRecords(`calls of ${userId}`, recordsListing<CallSession>('callSessions', userId));

/** Fails with a denial once the call ends, or this person is removed. */
export const liveCallScene = (callId: string, teamId: string) =>
  Live.joined<CallScene>(`callScene/${callId}`, () => ({
    session: liveMemberRecord(recordAt<CallSession>(`callSessions/${callId}`)),
    participants: hopefulRecords(
      `participants/${callId}`,
      recordsAt<Participant>(`callSessions/${callId}/participants`),
    ),
    roster: liveRoster(teamId),
  }));

export const participantIn = ({participants}: CallScene, userId: string) =>
  participants.find(one => one.userId === userId);

export const participantRecord = (callId: string, userId: string) =>
  recordAt<Participant>(`callSessions/${callId}/participants/${userId}`);

export const newParticipant = (userId: string, instance: string, state: Participant['state']) => ({
  v: 1 as const,
  userId,
  instance,
  state,
  offeredTo: [],
  enteredAt: serverTimestamp(),
  joinedAt: null,
  seenAt: serverTimestamp(),
});

export function turnDown(callId: string, userId: string, state: 'declined' | 'busy') {
  unawaited(setDoc(participantRecord(callId, userId), newParticipant(userId, uuid(), state)));
}

/** A first write costs three round trips, so spend them on an empty one before they matter. */
export function warmWriteStream(userId: string) {
  unawaited(updateDoc(userRecord(userId), {}));
}
