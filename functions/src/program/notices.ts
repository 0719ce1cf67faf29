import {onDocumentWritten} from 'firebase-functions/firestore';
import {firstName, fromStored, programChange, schedule, type ProgramItem} from '@rallykin/core';
import {inTransaction, memberRow, notices, readOne} from '../database';
import {readRoster} from '../teams/roster';
import {refreshSummary} from './summaries';

/** Tells the patient and family. The ids come from the change, so a repeated event adds nothing. */
export async function noticeChange(before: ProgramItem | undefined, after: ProgramItem) {
  const {id: itemId, teamId, discipline, updatedAt} = after;
  const therapistId = after.therapistId ?? before?.therapistId;
  const therapist = therapistId && (await memberRow(teamId, therapistId).get()).data();
  const news = therapist && programChange(before, after, firstName(therapist.displayName));
  if (!news) {
    return;
  }
  await inTransaction(async tx => {
    const {members} = await readRoster(tx, teamId);
    const due = members
      .filter(({memberRole}) => memberRole !== 'therapist')
      .map(({userId}) => ({userId, id: `${userId}_${updatedAt}_${itemId}`}));
    const sent = await Promise.all(due.map(({id}) => readOne(tx, notices.doc(id))));
    for (const {id, userId} of due.filter((_, index) => !sent[index])) {
      tx.create(notices.doc(id), {
        v: 1,
        id,
        userId,
        teamId,
        discipline,
        ...news,
        createdAt: updatedAt,
        read: false,
      });
    }
  });
}

export const followItem = onDocumentWritten(
  {document: 'programItems/{itemId}', retry: true},
  async ({data}) => {
    const [before, after] = [data?.before.data(), data?.after.data()].map(
      item => item && fromStored<ProgramItem>(item),
    );
    if (after) {
      const [was, is] = [before, after].map(item => item && JSON.stringify(schedule.parse(item)));
      await Promise.all([noticeChange(before, after), was !== is && refreshSummary(after.teamId)]);
    }
  },
);
