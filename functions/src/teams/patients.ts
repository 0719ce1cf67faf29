import {NOT_ENDED, seatRefusal, teamZone, type Seat, type Team} from '@rallykin/core';
import {readAccount} from '../accounts/readAccount';
import {callable, refuse, refuseIf} from '../callable';
import {emptyConversation} from '../conversations/records';
import {change, inTransaction, readOne, teams, teamSummaries} from '../database';
import {issueInvite} from './invites';
import {seatMember} from './membership';
import {readOwnRoster} from './roster';

const patientSeat: Seat = {role: 'patient', discipline: null};

export const addPatient = callable('addPatient', ({teamId, timeZone, ...details}, {uid}) =>
  inTransaction(async tx => {
    const account = await readAccount(tx, uid);
    const {discipline} = account.profile ?? refuse('notTherapist');

    // The team exists already when the first reply never reached the phone.
    if (await readOne(tx, teams.doc(teamId))) {
      const {roster} = await readOwnRoster(tx, teamId, uid);
      refuseIf(seatRefusal(roster, patientSeat));
      const replacement = await issueInvite(tx, teamId, uid, patientSeat);
      change(tx, teams.doc(teamId), details);
      return replacement;
    }

    const invite = await issueInvite(tx, teamId, uid, patientSeat);
    const team: Team = {
      v: 1,
      id: teamId,
      ...details,
      ...teamZone(timeZone),
      patientUserId: null,
      patientJoinedAt: null,
      status: 'active',
      endedOn: NOT_ENDED,
      memberIds: [],
      epoch: 0,
      epochAt: Date.now(),
      createdBy: uid,
      createdAt: Date.now(),
    };
    const nothingYet = {schedules: [], doneDays: {}, lastJournalDay: null, readMicros: 0};
    tx.create(teamSummaries.doc(teamId), {v: 1, id: teamId, memberIds: [], ...nothingYet});
    const group = emptyConversation(teamId, teamId);
    seatMember(tx, {team, group}, account, {role: 'therapist', discipline});
    return invite;
  }),
);

export const correctPatient = callable('correctPatient', ({teamId, ...details}, {uid}) =>
  inTransaction(async tx => {
    const {roster, me} = await readOwnRoster(tx, teamId, uid);
    refuseIf(me.memberRole === 'therapist' ? null : 'notTherapist');
    refuseIf(roster.team.status === 'active' ? null : 'teamArchived');
    change(tx, teams.doc(teamId), details);
  }),
);
