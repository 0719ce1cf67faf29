import {query, where, type QueryConstraint} from 'firebase/firestore';
import {
  addDays,
  JOURNAL_DAYS,
  newestVersions,
  unawaited,
  type ExerciseLog,
  type JournalEntry,
  type JournalRecord,
} from '@rallykin/core';
import {recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {listenToQuery} from '../backend/liveRecords';
import {mirror, type MirrorPlace} from '../offline/mirror';
import {liveItems} from '../program/program';

// A write is stamped before it commits, so one with an earlier stamp can land a little later.
const OVERLAP_MS = 5 * 60_000;

/** Every record from this day on. */
interface Known<T> {
  firstDay: string;
  records: T[];
}

/**
 * Ninety days of records. They are never deleted, only marked, so once they are in the mirror it is
 * enough to ask for what has been saved since.
 */
const liveWindow = <T extends JournalRecord>(path: string, teamId: string, lastDay: string) =>
  Live.shared<Known<T>>(`${path}/${teamId}/${lastDay}`, (emit, fail) => {
    const place: MirrorPlace = [teamId, path];
    const firstDay = addDays(lastDay, 1 - JOURNAL_DAYS);
    const inWindow = (some: T[]) => some.filter(({date}) => date >= firstDay);
    let records: T[] = [];
    let isStopped = false;
    let stopListening = () => {};

    const listenTo = (filter: QueryConstraint, onRecords: (found: T[]) => void) => {
      stopListening();
      const ofTeam = query(recordsAt<T>(path), where('teamId', '==', teamId), filter);
      stopListening = listenToQuery(ofTeam)(onRecords, fail);
    };
    const showAndKeep = (fresh: T[], knownFrom = firstDay) => {
      records = newestVersions([...records, ...inWindow(fresh)]);
      const known = {firstDay: knownFrom, records};
      emit(known);
      unawaited(mirror.write(place, known));
    };
    const listenToAll = () => listenTo(where('date', '>=', firstDay), showAndKeep);

    const catchUpFrom = (kept: Known<T>) => {
      records = inWindow(kept.records);
      emit({firstDay: kept.firstDay, records});
      const lastSavedAt = records.reduce((last, {savedAt}) => Math.max(last, savedAt!), 0);
      if (kept.firstDay <= firstDay && lastSavedAt > 0) {
        listenTo(where('savedAt', '>=', new Date(lastSavedAt - OVERLAP_MS)), showAndKeep);
      } else {
        listenToAll();
      }
    };
    // Only the longer charts need more than a week, so nothing else waits for the rest.
    const startWithOneWeek = () => {
      const weekStart = addDays(lastDay, -6);
      listenTo(where('date', '>=', weekStart), week => {
        listenToAll();
        showAndKeep(week, weekStart);
      });
    };

    mirror
      .read<Known<T>>(place)
      .then(kept => isStopped || (kept ? catchUpFrom(kept) : startWithOneWeek()));
    return () => {
      isStopped = true;
      stopListening();
    };
  });

export const liveJournal = (teamId: string, lastDay: string) =>
  Live.joined(`journal/${teamId}/${lastDay}`, () => ({
    items: liveItems(teamId, lastDay),
    logs: liveWindow<ExerciseLog>('exerciseLogs', teamId, lastDay),
    entries: liveWindow<JournalEntry>('journalEntries', teamId, lastDay),
  }));
