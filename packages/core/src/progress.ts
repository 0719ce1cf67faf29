import {z} from 'zod';
import {addDays, dayAt, daysEnding} from './days';
import type {ExerciseLog, JournalEntry} from './journal';
import {schedule, type Schedule} from './program';
import {calendarDay, recordId, version} from './records';
import {isDue, revisionOn} from './schedule';
import {zoneOf, type Team} from './teams';

export const PERIODS = [7, 30, 90] as const;

/** By item id: the days on which anyone logged it. */
const doneDays = z.record(recordId, z.array(calendarDay));
export type DoneDays = z.infer<typeof doneDays>;

export function doneDaysIn(logs: Pick<ExerciseLog, 'programItemId' | 'date' | 'undone'>[]) {
  const done: DoneDays = {};
  for (const {programItemId, date} of logs.filter(({undone}) => !undone)) {
    const days = (done[programItemId] ??= []);
    if (!days.includes(date)) {
      days.push(date);
    }
  }
  return done;
}

export const joinedDay = (team: Team) =>
  team.patientJoinedAt === null ? null : dayAt(team.patientJoinedAt, zoneOf(team));

export interface Period {
  today: string;
  length: number;
  /** Nothing is due before the patient joined. */
  joinedOn: string | null;
}

/** Rounds half up, in integers: 23 of 40 is 58, where floating point says 57. */
export const percentOf = (done: number, due: number) =>
  due === 0 ? null : Math.floor((200 * done + due) / (2 * due));

export function adherence(items: Schedule[], done: DoneDays, {today, length, joinedOn}: Period) {
  const days = daysEnding(today, length).map(day => {
    const due = joinedOn !== null && day >= joinedOn ? items.filter(item => isDue(item, day)) : [];
    return {day, due: due.length, done: due.filter(({id}) => done[id]?.includes(day)).length};
  });
  const total = (count: 'due' | 'done') => days.reduce((sum, day) => sum + day[count], 0);
  return {
    days,
    due: total('due'),
    done: total('done'),
    percent: percentOf(total('done'), total('due')),
  };
}
export type Adherence = ReturnType<typeof adherence>;

export const percentInWords = ({percent}: Adherence) => (percent === null ? '–' : `${percent}%`);

/** "6 of 7, 1 left today". */
export function adherenceInWords({days, done, due}: Adherence) {
  const today = days[days.length - 1]!;
  const left = today.due - today.done;
  return `${done} of ${due}${left > 0 ? `, ${left} left today` : ''}`;
}

const highest = (values: number[]) => Math.max(...values);
export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function byDay<T extends {date: string; undone: boolean}>(
  days: string[],
  records: T[],
  pick: (record: T) => number | null,
  combine: (values: number[]) => number,
) {
  const values = new Map(days.map(day => [day, [] as number[]]));
  for (const record of records) {
    const value = pick(record);
    if (value !== null && !record.undone) {
      values.get(record.date)?.push(value);
    }
  }
  return [...values.values()].map(ofDay => (ofDay.length > 0 ? combine(ofDay) : null));
}

/** A value for each day. A day with none, or only "Not sure", is a gap and never 0. */
export const chartSeries = (days: string[], logs: ExerciseLog[], entries: JournalEntry[]) => ({
  pain: byDay(days, logs, log => log.pain, highest),
  effort: byDay(days, logs, log => log.effort, mean),
  mood: byDay(days, entries, entry => entry.mood, mean),
});

/** Enough to work out seven days' adherence on any later day, without reading a log. */
export const teamSummary = z.object({
  v: version,
  id: recordId,
  memberIds: z.array(recordId),
  schedules: z.array(schedule),
  doneDays,
  lastJournalDay: calendarDay.nullable(),
  /** When its sources were read, in microseconds. An older reading never replaces a newer. */
  readMicros: z.number(),
});
export type TeamSummary = z.infer<typeof teamSummary>;

/** A week, and a day more for a phone whose clock is a little behind. */
export const firstSummaryDay = (today: string) => addDays(today, -7);

export function summarise(items: Schedule[], logs: ExerciseLog[], today: string) {
  const first = firstSummaryDay(today);
  const schedules = items.map(item => {
    const keepFrom = revisionOn(item, first)?.effectiveFrom ?? first;
    return schedule.parse({
      ...item,
      earlier: item.earlier.filter(one => one.effectiveFrom >= keepFrom),
    });
  });
  return {schedules, doneDays: doneDaysIn(logs.filter(({date}) => date >= first))};
}
