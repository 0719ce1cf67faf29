import type {Transaction} from 'firebase-admin/firestore';
import {dayAt, NOT_ENDED, revise, type ProgramItem, type Team} from '@rallykin/core';
import {programItems, readAll} from '../database';

const itemsIn = (teamId: string) => programItems.where('teamId', '==', teamId);

export const readCurrentItems = (tx: Transaction, teamId: string) =>
  readAll(tx, itemsIn(teamId).where('endedOn', '==', NOT_ENDED));

export const readItemsOf = (tx: Transaction, teamId: string, therapistId: string) =>
  readAll(tx, itemsIn(teamId).where('therapistId', '==', therapistId));

export function handOver(tx: Transaction, item: ProgramItem, therapistId: string | null) {
  tx.set(programItems.doc(item.id), {...item, therapistId, updatedAt: Date.now()});
}

export const endedToday = (item: ProgramItem, team: Team) =>
  item.status === 'ended'
    ? item
    : revise(item, {status: 'ended'}, dayAt(Date.now(), team.timeZone));
