import type {Transaction} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {
  awaitsStarter,
  isPresent,
  talkSeconds,
  type CallSession,
  type Participant,
} from '@rallykin/core';
import {callable, refuse} from '../callable';
import {announce} from '../conversations/records';
import {
  callSessions,
  change,
  conversations,
  db,
  inTransaction,
  memberRow,
  participantsOf,
  readAll,
  readOne,
  teams,
} from '../database';

/** It reads, then writes. */
async function endCall(tx: Transaction, call: CallSession, participants: Participant[]) {
  const starter = await readOne(tx, memberRow(call.teamId, call.startedBy));
  change(tx, callSessions.doc(call.id), {endedAt: Date.now(), memberIds: []});
  change(tx, conversations.doc(call.conversationId), {liveCallId: null});
  announce(
    tx,
    {id: call.conversationId, memberIds: call.memberIds},
    {
      kind: 'call',
      userId: call.startedBy,
      name: starter?.displayName ?? '',
      joinedIds: participants.filter(({joinedAt}) => joinedAt !== null).map(({userId}) => userId),
      seconds: talkSeconds(participants),
    },
  );
}

export const startCall = callable('startCall', ({conversationId}, {uid}) =>
  inTransaction(async tx => {
    const conversation = await readOne(tx, conversations.doc(conversationId));
    if (!conversation?.memberIds.includes(uid)) {
      refuse('notMember');
    }
    const {teamId, kind, memberIds, liveCallId} = conversation;
    if ((await readOne(tx, teams.doc(teamId)))?.status !== 'active') {
      refuse('teamArchived');
    }
    if (memberIds.length < 2) {
      refuse(kind === 'group' ? 'nobodyToCall' : 'memberGone');
    }

    const now = Date.now();
    if (liveCallId) {
      const live = (await readOne(tx, callSessions.doc(liveCallId)))!;
      const participants = await readAll(tx, participantsOf(liveCallId));
      // One's own row is left from an app that was killed, and keeps no call alive.
      const othersAreThere = participants.some(one => one.userId !== uid && isPresent(one, now));
      if (othersAreThere || awaitsStarter(live, participants, now)) {
        return {callId: liveCallId};
      }
      await endCall(tx, live, participants);
    }

    const {id} = callSessions.doc();
    tx.create(callSessions.doc(id), {
      v: 1,
      id,
      conversationId,
      teamId,
      kind,
      channelName: id,
      memberIds,
      startedBy: uid,
      startedAt: now,
      endedAt: null,
    });
    change(tx, conversations.doc(conversationId), {liveCallId: id});
    return {callId: id};
  }),
);

export const leaveCall = callable('leaveCall', ({callId, instance}, {uid}) =>
  inTransaction(async tx => {
    const call = await readOne(tx, callSessions.doc(callId));
    if (call?.endedAt) {
      return;
    }
    if (!call?.memberIds.includes(uid)) {
      refuse('notMember');
    }
    const now = Date.now();
    const participants = await readAll(tx, participantsOf(callId));
    const leaver = participants.find(one => one.userId === uid && one.instance === instance);
    const staying = participants.filter(one => one !== leaver && isPresent(one, now));

    const starterLeaves = instance !== null && uid === call.startedBy;
    const starterIsDue = !starterLeaves && awaitsStarter(call, participants, now);
    const endsForBoth =
      call.kind === 'direct' && leaver && (starterLeaves || leaver.joinedAt !== null);

    if (endsForBoth || (staying.length === 0 && !starterIsDue)) {
      const isHereNow = (one: Participant) => one === leaver || staying.includes(one);
      const upToDate = participants.map(one => (isHereNow(one) ? {...one, seenAt: now} : one));
      await endCall(tx, call, upToDate);
    } else if (leaver) {
      // The phone writes this too, but two who leave at once must not each see the other stay.
      change(tx, participantsOf(callId).doc(uid), {state: 'left', seenAt: now});
    }
  }),
);

export const clearEndedCall = onDocumentUpdated(
  {document: 'callSessions/{callId}', retry: true},
  async ({data}) => {
    if (data?.after.get('endedAt')) {
      await db.recursiveDelete(data.after.ref.collection('signals'));
      await db.recursiveDelete(data.after.ref.collection('participants'));
    }
  },
);
