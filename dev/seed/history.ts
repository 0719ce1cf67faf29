import {
  addDays,
  dayAt,
  daysEnding,
  isDue,
  revise,
  revisionOn,
  summarise,
  type Discipline,
  type Exercise,
  type ProgramItem,
} from '@rallykin/core';
import {plant} from './admin';
import {sampleExercises} from './exercises';
import {byPath, entryOf, exerciseOf, itemOf, logOf} from './records';
import {TIME_ZONE} from './teams';

export const today = () => dayAt(Date.now(), TIME_ZONE);

export const libraryOf = (therapistId: string, discipline: Discipline) =>
  sampleExercises[discipline].map(({title, instructions}) =>
    exerciseOf(therapistId, {title, instructions}),
  );

/** A library's exercises as prescribed 90 days ago. The first was made harder since. */
export function programFrom(library: Exercise[], teamId: string, discipline: Discipline) {
  return library.map((exercise, index) => {
    const item = itemOf(exercise, teamId, addDays(today(), -89), {
      discipline,
      ...sampleExercises[discipline][index]!.dose,
    });
    return index === 0 && item.sets > 2
      ? revise({...item, sets: 2}, {sets: item.sets}, addDays(today(), -4))
      : item;
  });
}

const thoughts = [
  'Tired today, but I did most of it.',
  'Walked to the gate and back.',
  'Made my own cup of tea.',
  'The grandchildren came. I said all their names.',
  'Legs feel stronger on the stairs.',
];

interface History {
  teamId: string;
  patientId: string;
  relativeId?: string;
  items: ProgramItem[];
  /** The share of due exercises that were done. */
  diligence: number;
}

/** Ninety days of slow recovery. The rules allow no backdating, so the administrator plants it. */
export async function plantHistory({teamId, patientId, relativeId, items, diligence}: History) {
  const days = daysEnding(today(), 90);
  const last = days[89]!;
  // The same every time, and with no pattern that a chart would show.
  const chance = (...seeds: number[]) =>
    Math.abs(Math.sin(seeds.reduce((mix, seed) => mix * 31 + seed, 7)) * 1e4) % 1;

  const logs = days.flatMap((day, age) =>
    items
      .filter(
        (item, row) =>
          isDue(item, day) &&
          chance(age, row) < diligence &&
          (day < last || row === 1 || row === 4),
      )
      .map((item, row) => {
        const byRelative = relativeId && chance(row, age, 1) < 0.15;
        return logOf(item, day, byRelative ? relativeId : patientId, {
          onBehalf: Boolean(byRelative),
          setsDone: revisionOn(item, day)!.sets,
          effort: Math.round(7 - age / 40 + chance(age, 2) * 2),
          pain: Math.round(5 - age / 24 + chance(age, 3) * 2),
        });
      }),
  );
  const entries = days.flatMap((day, age) =>
    day < last && chance(age, 4) < diligence
      ? entryOf(teamId, day, patientId, {
          mood: Math.round(1.8 + age / 50 + chance(age, 5) * 1.4),
          text: thoughts[age % thoughts.length],
        })
      : [],
  );
  const lastJournalDay =
    [...logs, ...entries]
      .map(({date}) => date)
      .sort()
      .pop() ?? null;
  await plant({
    ...byPath('programItems', items),
    ...byPath('exerciseLogs', logs),
    ...byPath('journalEntries', entries),
    [`teams/${teamId}`]: {patientJoinedAt: Date.parse(`${days[0]}T09:00Z`)},
    [`teamSummaries/${teamId}`]: {...summarise(items, logs, last), lastJournalDay},
  });
}
