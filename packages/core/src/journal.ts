import {z} from 'zod';
import {attachment} from './files';
import {DOSE_LIMITS, prescription} from './program';
import {calendarDay, instant, recordId, version} from './records';
import {paragraphs} from './text';

export const JOURNAL_DAYS = 90;

const journalRecord = z.object({
  v: version,
  id: recordId,
  teamId: recordId,
  /** In the patient's zone. */
  date: calendarDay,
  /** Undoing marks a record, so that the newest edit can win over it and the other way round. */
  undone: z.boolean(),
  createdAt: instant,
  /** By the author's phone. The newest edit wins. */
  editedAt: instant,
  /** By the server. Phones fetch only what was saved since they last looked. */
  savedAt: instant.nullable(),
});
export type JournalRecord = z.infer<typeof journalRecord>;

/** Null is "Not sure". */
const score = z.int().min(0).max(10).nullable();

export const exerciseLog = journalRecord.extend({
  programItemId: recordId,
  loggedBy: recordId,
  onBehalf: z.boolean(),
  setsDone: z.int().min(1).max(DOSE_LIMITS.sets),
  repsDone: prescription.shape.reps,
  minutesDone: prescription.shape.durationMin,
  effort: score,
  pain: score,
  note: paragraphs(500),
});
export type ExerciseLog = z.infer<typeof exerciseLog>;

/** One log for each item, day and author, so a second save edits the first. */
export const logId = (itemId: string, day: string, authorId: string) =>
  `${authorId}_${day}_${itemId}`;

export const journalEntry = journalRecord.extend({
  authorId: recordId,
  mood: z.int('Choose how you feel.').min(1).max(5),
  text: paragraphs(2000),
  photo: attachment.nullable(),
  /** The team's epoch when the photo was wrapped. */
  keyEpoch: z.int(),
});
export type JournalEntry = z.infer<typeof journalEntry>;

/** Later than the version being edited, even if this phone's clock is behind. */
export const nextEditTime = (now: number, known?: {editedAt: number}) =>
  Math.max(now, (known?.editedAt ?? 0) + 1);

/** One version of each record: the newest edit, and of equal ones the last given. */
export function newestVersions<T extends {id: string; editedAt: number}>(records: T[]) {
  const newest = new Map<string, T>();
  for (const record of records) {
    if (record.editedAt >= (newest.get(record.id)?.editedAt ?? -Infinity)) {
      newest.set(record.id, record);
    }
  }
  return [...newest.values()];
}
