import {useEffect, useMemo, useReducer} from 'react';
import {
  dayAt,
  doneDaysIn,
  joinedDay,
  newestVersions,
  zoneOf,
  type DoneDays,
  type Exercise,
  type ExerciseLog,
  type JournalEntry,
  type ProgramItem,
  type Roster,
} from '@rallykin/core';
import {liveJournal} from '../services/journal/journal';
import {liveExercises} from '../services/library/exercises';
import {onResume} from '../utils/appState';
import {useAccount, useUnsent} from './Account';
import {useLastValue, useLive, type Loadable} from './hooks';
import {useRoster} from './Team';

// Every zone's midnight falls on a quarter of an hour.
const QUARTER_HOUR_MS = 15 * 60_000;

/** The time, renewed often enough for any day to turn over at its midnight, and on resume. */
export function useClock() {
  const [now, tick] = useReducer(Date.now, undefined, Date.now);
  useEffect(() => onResume(tick), []);
  useEffect(() => {
    const timer = setTimeout(tick, QUARTER_HOUR_MS - (now % QUARTER_HOUR_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}

/** A patient's program and journal, with this phone's unsent logs and entries already in them. */
export interface Rehab extends Roster {
  today: string;
  /** The journal's: today, or the day that the patient left. */
  lastDay: string;
  /** Days before this one are still on their way. */
  knownFrom: string;
  joinedOn: string | null;
  items: ProgramItem[];
  logs: ExerciseLog[];
  entries: JournalEntry[];
  done: DoneDays;
}

const byTitle = (a: {title: string}, b: {title: string}) => a.title.localeCompare(b.title);

export function useRehab(teamId: string): Loadable<Rehab> {
  const roster = useRoster(teamId);
  const now = useClock();
  const timeZone = roster.value && zoneOf(roster.value.team);
  const today = useMemo(() => timeZone && dayAt(now, timeZone), [now, timeZone]);
  const lastDay = roster.value?.team.status === 'archived' ? roster.value.team.endedOn : today;
  const journal = useLive(lastDay ? liveJournal(teamId, lastDay) : null);
  const kept = useLastValue(journal);
  const unsentLogs = useUnsent<ExerciseLog>('log');
  const unsentEntries = useUnsent<JournalEntry>('entry');

  const value = useMemo(() => {
    if (!roster.value || !today || !lastDay || !kept) {
      return undefined;
    }
    const withUnsent = <T extends ExerciseLog | JournalEntry>(stored: T[], jobs: {content: T}[]) =>
      newestVersions([
        ...stored,
        ...jobs.map(job => job.content).filter(one => one.teamId === teamId),
      ]);
    const logs = withUnsent(kept.logs.records, unsentLogs);
    return {
      ...roster.value,
      today,
      lastDay,
      knownFrom: [kept.logs.firstDay, kept.entries.firstDay].sort()[1]!,
      joinedOn: joinedDay(roster.value.team),
      items: [...kept.items].sort(byTitle),
      logs,
      entries: withUnsent(kept.entries.records, unsentEntries),
      done: doneDaysIn(logs),
    };
  }, [roster.value, today, lastDay, kept, unsentLogs, unsentEntries, teamId]);

  return {...(roster.error ? roster : journal), value};
}

/** The therapist's exercises, unsent ones included. `stored` are the server's versions. */
export function useLibrary() {
  const stored = useLive(liveExercises(useAccount().user.id));
  const unsent = useUnsent<Exercise>('exercise');
  const value = useMemo(() => {
    const all = stored.value && [...stored.value, ...unsent.map(job => job.content)];
    return all && [...new Map(all.map(exercise => [exercise.id, exercise])).values()].sort(byTitle);
  }, [stored.value, unsent]);
  return {...stored, value, stored: stored.value ?? []};
}
