import {z} from 'zod';
import {MONDAY_FIRST, weekdayName} from './days';
import {discipline} from './disciplines';
import {attachment} from './files';
import {calendarDay, instant, recordId, version} from './records';
import {counted, paragraphs, textLine} from './text';

export const MOST_ATTACHMENTS = 5;
export const DOSE_LIMITS = {sets: 20, reps: 100, durationMin: 180};

export const exercise = z.object({
  v: version,
  id: recordId,
  ownerTherapistId: recordId,
  title: textLine(80, 'Enter a title.'),
  instructions: paragraphs(4000),
  attachments: z.array(attachment).max(MOST_ATTACHMENTS),
  /** The attachments' storage keys again, so that the server can tell when a file is in use. */
  fileKeys: z.array(recordId),
  updatedAt: instant,
});
export type Exercise = z.infer<typeof exercise>;

export const prescription = z.object({
  sets: z.int().min(1).max(DOSE_LIMITS.sets),
  /** Exactly one of `reps` and `durationMin` is set. */
  reps: z.int().min(1).max(DOSE_LIMITS.reps).nullable(),
  durationMin: z.int().min(1).max(DOSE_LIMITS.durationMin).nullable(),
  daysOfWeek: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  startDate: calendarDay,
  endDate: calendarDay.nullable(),
});
export type Prescription = z.infer<typeof prescription>;

/** An item that has already started keeps its start date. */
export const prescriptionForm = (today: string, startedOn?: string) =>
  prescription
    .refine(({startDate}) => startDate >= today || startDate === startedOn, {
      path: ['startDate'],
      error: 'The start date cannot be in the past.',
    })
    .refine(({startDate, endDate}) => !endDate || endDate >= startDate, {
      path: ['endDate'],
      error: 'The end date cannot be before the start date.',
    })
    .refine(({endDate}) => !endDate || endDate >= today, {
      path: ['endDate'],
      error: 'The end date cannot be in the past.',
    });

/** What was prescribed from one day until the next revision's. */
export const revision = prescription.extend({
  status: z.enum(['active', 'paused', 'ended']),
  effectiveFrom: calendarDay,
});
export type Revision = z.infer<typeof revision>;

/** The current revision, with the ones before it, oldest first. */
export const schedule = revision.extend({id: recordId, earlier: z.array(revision)});
export type Schedule = z.infer<typeof schedule>;

/** `endedOn` of an item or team with no end in sight. It sorts after every real day. */
export const NOT_ENDED = '9999-12-31';

export const programItem = schedule.extend({
  v: version,
  teamId: recordId,
  exerciseId: recordId,
  /** Null from when its therapist leaves until the discipline is filled again. */
  therapistId: recordId.nullable(),
  discipline,
  // Copied from the exercise, because patients cannot read a library.
  ...exercise.pick({title: true, instructions: true, attachments: true, fileKeys: true}).shape,
  /** The team's epoch when the attachments were wrapped. */
  keyEpoch: z.int(),
  /** Lets a query leave out items that finished, or were removed, long ago. */
  endedOn: calendarDay,
  updatedAt: instant,
});
export type ProgramItem = z.infer<typeof programItem>;

/** "3 sets of 10", "10 minutes" or "2 sets of 5 minutes". */
export function doseInWords({sets, reps, durationMin}: Prescription) {
  const each = reps ?? counted(durationMin ?? 0, 'minute');
  return sets === 1 && reps === null ? `${each}` : `${counted(sets, 'set')} of ${each}`;
}

export function weekdaysInWords({daysOfWeek}: Prescription) {
  const days = MONDAY_FIRST.filter(day => daysOfWeek.includes(day));
  return days.length === 7 ? 'Every day' : days.map(day => weekdayName(day).slice(0, 3)).join(', ');
}
