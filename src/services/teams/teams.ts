import {query, where} from 'firebase/firestore';
import type {RequestOf, Roster, Team, TeamMember, TeamSummary} from '@rallykin/core';
import {aboutDaysAgo, phoneTimeZone} from '../../utils/time';
import {askServer} from '../backend/askServer';
import {recordAt, recordsAt} from '../backend/firebase';
import {readFresh, readOneFresh} from '../backend/freshReads';
import {Live} from '../backend/Live';
import {liveMemberRecord, liveRecords, recordsListing} from '../backend/liveRecords';
import {reconnectFirestore} from '../backend/network';
import {wasDenied} from '../backend/problems';

const teamRecord = (teamId: string) => recordAt<Team>(`teams/${teamId}`);

const activeMembers = (teamId: string) =>
  query(
    recordsAt<TeamMember>('teamMembers'),
    where('teamId', '==', teamId),
    where('status', '==', 'active'),
  );

const DAYS_LISTED_AFTER_CLOSING = 30;

/** Those that are open or closed lately, so that a long career costs no more than a short one. */
export function liveTeams(userId: string) {
  const since = aboutDaysAgo(DAYS_LISTED_AFTER_CLOSING);
  const current = query(recordsListing<Team>('teams', userId), where('endedOn', '>=', since));
  return liveRecords(`teams of ${userId}`, current, ['lists', 'teams']);
}

export const liveTeamsEver = (userId: string) =>
  liveRecords(`every team of ${userId}`, recordsListing<Team>('teams', userId));

export const liveSummaries = (userId: string) =>
  liveRecords(`summaries of ${userId}`, recordsListing<TeamSummary>('teamSummaries', userId), [
    'lists',
    'summaries',
  ]);

export const liveTeam = (teamId: string) =>
  Live.shared<Team>(`team/${teamId}`, (emit, fail) =>
    liveMemberRecord(teamRecord(teamId), [teamId, 'team']).follow(emit, error => {
      fail(error);
      // A refusal can hold back the news that came with it, here that the person was removed.
      if (wasDenied(error)) {
        reconnectFirestore();
      }
    }),
  );

export const liveRoster = (teamId: string) =>
  Live.joined<Roster>(`roster/${teamId}`, () => ({
    team: liveTeam(teamId),
    members: liveRecords(`members/${teamId}`, activeMembers(teamId), [teamId, 'members']),
  }));

/** From the server, never the mirror: keys are wrapped to whoever is in it. */
export async function readRoster(teamId: string): Promise<Roster> {
  // The team first. If members change in between, its old epoch gets the write refused.
  const team = (await readOneFresh(teamRecord(teamId))).data()!;
  return {team, members: await readFresh(activeMembers(teamId))};
}

/** Also finds someone who has left. */
export const liveMemberRow = (teamId: string, userId: string) =>
  liveMemberRecord(recordAt<TeamMember>(`teamMembers/${teamId}_${userId}`));

/** The therapist's zone stands in until the patient joins. */
export const addPatient = (patient: Omit<RequestOf<'addPatient'>, 'timeZone'>) =>
  askServer('addPatient', {...patient, timeZone: phoneTimeZone()});

export const correctPatient = (patient: RequestOf<'correctPatient'>) =>
  askServer('correctPatient', patient);

export const removeMember = ({teamId, userId}: TeamMember, endItems = false) =>
  askServer('removeMember', {teamId, userId, endItems});
