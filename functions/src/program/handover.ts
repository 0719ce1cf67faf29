import type {Transaction} from 'firebase-admin/firestore';
import {addDays, dayAt, JOURNAL_DAYS, revise, type ProgramItem, type Team} from '@rallykin/core';
import {programItems, readAll} from '../database';

const itemsIn = (teamId: string) => programItems.where('teamId', '==', teamId);

const todayOf = (team: Team) => dayAt(Date.now(), team.timeZone);

/** Those that the program lists: not removed, and not finished long ago. */
export async function readCurrentItems(tx: Transaction, team: Team) {
  const since = addDays(todayOf(team), -JOURNAL_DAYS);
  const items = await readAll(tx, itemsIn(team.id).where('endedOn', '>', since));
  return items.filter(({status}) => status !== 'ended');
}

export const readItemsOf = (tx: Transaction, teamId: string, therapistId: string) =>
  readAll(tx, itemsIn(teamId).where('therapistId', '==', therapistId));

export function handOver(tx: Transaction, item: ProgramItem, therapistId: string | null) {
  tx.set(programItems.doc(item.id), {...item, therapistId, updatedAt: Date.now()});
}

export const endedToday = (item: ProgramItem, team: Team) =>
  item.status === 'ended' || item.endedOn < todayOf(team)
    ? item
    : revise(item, {status: 'ended'}, todayOf(team));
