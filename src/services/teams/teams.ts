import {query, where} from 'firebase/firestore';
import type {RequestOf, Roster, Team, TeamMember} from '@rallykin/core';
import {phoneTimeZone} from '../../utils/time';
import {askServer} from '../backend/askServer';
import {recordAt, recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {liveMemberRecord, liveRecords, liveRecordsListing} from '../backend/liveRecords';

import {reconnectFirestore} from '../backend/network';
import {wasDenied} from '../backend/problems';

export const liveTeams = (userId: string) => liveRecordsListing<Team>('teams', userId);

export const liveTeam = (teamId: string) =>
  Live.shared<Team>(`team/${teamId}`, (emit, fail) =>
    liveMemberRecord(recordAt<Team>(`teams/${teamId}`)).follow(emit, error => {
      fail(error);
      // A refusal can hold back the news that came with it, here that the person was removed.
      if (wasDenied(error)) {
        reconnectFirestore();
      }
    }),
  );

const liveMembers = (teamId: string) =>
  liveRecords(
    `members/${teamId}`,
    query(
      recordsAt<TeamMember>('teamMembers'),
      where('teamId', '==', teamId),
      where('status', '==', 'active'),
    ),
  );

export const liveRoster = (teamId: string) =>
  Live.joined<Roster>(`roster/${teamId}`, () => ({
    team: liveTeam(teamId),
    members: liveMembers(teamId),
  }));

/** The therapist's zone stands in until the patient joins. */
export const addPatient = (patient: Omit<RequestOf<'addPatient'>, 'timeZone'>) =>
  askServer('addPatient', {...patient, timeZone: phoneTimeZone()});

export const removeMember = ({teamId, userId}: TeamMember) =>
  askServer('removeMember', {teamId, userId});
