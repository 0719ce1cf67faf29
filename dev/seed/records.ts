import {
  logId,
  MONDAY_FIRST,
  withEndedOn,
  type Exercise,
  type ExerciseLog,
  type JournalEntry,
  type ProgramItem,
} from '@rallykin/core';
import {ownedId} from '../../src/utils/ids';

export function exerciseOf(ownerTherapistId: string, fields: Partial<Exercise> = {}): Exercise {
  return {
    v: 1,
    id: ownedId(ownerTherapistId),
    ownerTherapistId,
    title: 'Sit to stand',
    instructions:
      'Sit near the front of a firm chair.\nLean forward and stand up slowly.\nSit down with control.',
    attachments: [],
    fileKeys: fields.attachments?.map(({storageKey}) => storageKey) ?? [],
    updatedAt: Date.now(),
    ...fields,
  };
}

export function itemOf(
  {ownerTherapistId: therapistId, id: exerciseId, ...content}: Exercise,
  teamId: string,
  startDate: string,
  fields: Partial<ProgramItem> = {},
): ProgramItem {
  return withEndedOn({
    ...content,
    id: ownedId(therapistId),
    teamId,
    exerciseId,
    therapistId,
    discipline: 'physio',
    keyEpoch: 0,
    sets: 3,
    reps: 10,
    durationMin: null,
    daysOfWeek: MONDAY_FIRST,
    startDate,
    endDate: null,
    status: 'active',
    effectiveFrom: startDate,
    earlier: [],
    ...fields,
  });
}

function writtenOn(teamId: string, date: string) {
  const morning = Math.min(Date.parse(`${date}T10:00Z`), Date.now());
  return {
    v: 1 as const,
    teamId,
    date,
    undone: false,
    createdAt: morning,
    editedAt: morning,
    savedAt: morning,
  };
}

export const logOf = (
  item: ProgramItem,
  date: string,
  loggedBy: string,
  fields: Partial<ExerciseLog> = {},
): ExerciseLog => ({
  ...writtenOn(item.teamId, date),
  id: logId(item.id, date, loggedBy),
  programItemId: item.id,
  loggedBy,
  onBehalf: false,
  setsDone: item.sets,
  repsDone: item.reps,
  minutesDone: item.durationMin,
  effort: 5,
  pain: 2,
  note: '',
  ...fields,
});

export const entryOf = (
  teamId: string,
  date: string,
  authorId: string,
  fields: Partial<JournalEntry> = {},
): JournalEntry => ({
  ...writtenOn(teamId, date),
  id: ownedId(authorId),
  authorId,
  mood: 4,
  text: '',
  photo: null,
  keyEpoch: 0,
  ...fields,
});

export const byPath = (collection: string, records: {id: string}[]) =>
  Object.fromEntries(records.map(record => [`${collection}/${record.id}`, record]));
