import type {Transaction} from 'firebase-admin/firestore';
import {findMember, type Roster} from '@rallykin/core';
import {refuse} from '../callable';
import {memberRow, readOne, teams} from '../database';

export async function readRoster(tx: Transaction, teamId: string): Promise<Roster> {
  const team = (await readOne(tx, teams.doc(teamId))) ?? refuse('notMember');
  const rows = team.memberIds.map(userId => memberRow(teamId, userId));
  const members = rows.length ? await tx.getAll(...rows) : [];
  return {team, members: members.map(row => row.data()!)};
}

export async function readOwnRoster(tx: Transaction, teamId: string, userId: string) {
  const roster = await readRoster(tx, teamId);
  return {roster, me: findMember(roster, userId) ?? refuse('notMember')};
}
