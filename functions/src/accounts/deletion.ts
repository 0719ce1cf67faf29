import type {Query} from 'firebase-admin/firestore';
import {region as inRegion} from 'firebase-functions/v1';
import {findMember, membersWithRole} from '@rallykin/core';
import {region} from '../../../rallykin.config.json';
import {db, inTransaction, users} from '../database';
import {unseat} from '../teams/membership';
import {readRoster} from '../teams/roster';

const leaveTeam = (teamId: string, userId: string) =>
  inTransaction(async tx => {
    const roster = await readRoster(tx, teamId);
    const member = findMember(roster, userId);
    if (member) {
      const isPatient = member.memberRole === 'patient';
      await unseat(tx, roster.team, {
        news: {kind: isPatient ? 'patientLeft' : 'left', userId, name: member.displayName},
        alsoGoing: isPatient ? membersWithRole(roster, 'family').map(one => one.userId) : [],
      });
    }
  });

async function deleteAll(query: Query) {
  for (const {ref} of (await query.select().get()).docs) {
    await db.recursiveDelete(ref);
  }
}

/** What the person shared stays with their teams. The rest goes. It is safe to run twice. */
export async function clearAccount(userId: string) {
  const seats = (await users.doc(userId).get()).data()?.seats ?? {};
  for (const teamId of Object.keys(seats)) {
    await leaveTeam(teamId, userId);
  }
  await deleteAll(db.collection('exercises').where('ownerTherapistId', '==', userId));
  await deleteAll(db.collection('notices').where('userId', '==', userId));
  await deleteAll(
    db
      .collection('files')
      .where('ownerId', '==', userId)
      .where('conversationIds', '==', [])
      .where('teamIds', '==', []),
  );
  // The account itself goes last, so that a run which is cut short can still find its teams.
  for (const collection of ['readMarks', 'codeGuesses', 'therapistProfiles', 'users']) {
    await db.recursiveDelete(db.doc(`${collection}/${userId}`));
  }
}

export const clearDeletedAccount = inRegion(region)
  .runWith({failurePolicy: true, timeoutSeconds: 540})
  .auth.user()
  .onDelete(({uid}) => clearAccount(uid));
