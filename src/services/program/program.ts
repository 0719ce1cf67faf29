import {query, serverTimestamp, setDoc, where, writeBatch} from 'firebase/firestore';
import {
  addDays,
  JOURNAL_DAYS,
  revise,
  withEndedOn,
  type Exercise,
  type Prescription,
  type ProgramItem,
  type Revision,
} from '@rallykin/core';
import {aboutDaysAgo} from '../../utils/time';
import type {Account} from '../account/account';
import {backend, recordAt, recordsAt} from '../backend/firebase';
import {readFresh} from '../backend/freshReads';
import {liveRecords} from '../backend/liveRecords';
import {confirmed} from '../backend/network';
import {PlainProblem, wasDenied} from '../backend/problems';
import {shareWithTeam} from '../files/teamFiles';
import {writeOnce} from '../offline/writeOnce';

const allItems = () => recordsAt<ProgramItem>('programItems');
const itemRecord = (id: string) => recordAt<ProgramItem>(`programItems/${id}`);

/** Current items, and those that ended recently enough to appear in the journal. */
export const liveItems = (teamId: string, lastDay: string) =>
  liveRecords(
    `items/${teamId}/${lastDay}`,
    query(
      allItems(),
      where('teamId', '==', teamId),
      where('endedOn', '>', addDays(lastDay, -JOURNAL_DAYS)),
    ),
    [teamId, 'items'],
  );

const ownItemsOf = ({id, ownerTherapistId}: Pick<Exercise, 'id' | 'ownerTherapistId'>) =>
  query(
    allItems(),
    where('therapistId', '==', ownerTherapistId),
    where('exerciseId', '==', id),
    where('status', 'in', ['active', 'paused']),
    where('endedOn', '>=', aboutDaysAgo(1)),
  );

export const liveItemsOf = (exercise: Exercise) =>
  liveRecords(`items of ${exercise.id}`, ownItemsOf(exercise));

const changeProgram = (write: () => Promise<unknown>) =>
  confirmed(write).catch(error => {
    throw wasDenied(error)
      ? new PlainProblem(
          'This change was refused. Check that your phone shows today’s date, then try again.',
        )
      : error;
  });

const copyOf = ({title, instructions, fileKeys}: Exercise | ProgramItem) => ({
  title,
  instructions,
  fileKeys,
});

interface NewItem extends Prescription {
  id: string;
  teamId: string;
}

export function prescribe(account: Account, exercise: Exercise, item: NewItem, today: string) {
  const {id: therapistId, seats} = account.user;
  const write = async () => {
    const batch = writeBatch(backend().db);
    batch.set(itemRecord(item.id), {
      v: 1,
      ...withEndedOn({...item, status: 'active' as const, effectiveFrom: today}),
      ...copyOf(exercise),
      ...(await shareWithTeam(batch, account, item.teamId, exercise.attachments)),
      updatedAt: serverTimestamp(),
      exerciseId: exercise.id,
      therapistId,
      discipline: seats[item.teamId]!.discipline!,
      earlier: [],
    });
    await batch.commit();
  };
  return changeProgram(() => writeOnce(itemRecord(item.id), () => true, write));
}

export const reviseItem = (item: ProgramItem, changes: Partial<Revision>, today: string) =>
  changeProgram(() =>
    setDoc(itemRecord(item.id), {...revise(item, changes, today), updatedAt: serverTimestamp()}),
  );

export async function copyIntoOwnItems(account: Account, exercise: Exercise) {
  const items = await readFresh(ownItemsOf(exercise));
  await Promise.all(
    items
      .filter(item => JSON.stringify(copyOf(item)) !== JSON.stringify(copyOf(exercise)))
      .map(async ({id, teamId, fileKeys}) => {
        const batch = writeBatch(backend().db);
        const filesChanged = `${fileKeys}` !== `${exercise.fileKeys}`;
        const files =
          filesChanged && (await shareWithTeam(batch, account, teamId, exercise.attachments));
        await batch
          .update(itemRecord(id), {...copyOf(exercise), ...files, updatedAt: serverTimestamp()})
          .commit();
      }),
  );
}
