import {query, where} from 'firebase/firestore';
import {
  addDays,
  JOURNAL_DAYS,
  newestVersions,
  type ExerciseLog,
  type JournalEntry,
  type JournalRecord,
} from '@rallykin/core';
import {unawaited} from '../../utils/inTurn';
import {recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {listenToQuery} from '../backend/liveRecords';
import {mirror, type MirrorPlace} from '../offline/mirror';
import {liveItems} from '../program/program';

// A write is stamped before it commits, so one with an earlier stamp can land a little later.
const OVERLAP_MS = 5 * 60_000;

interface Kept<T> {
  firstDay: string;
  records: T[];
}

/**
 * Ninety days of records. They are never deleted, only marked, so once they are in the mirror it is
 * enough to ask for what has been saved since.
 */
const liveWindow = <T extends JournalRecord>(path: string, teamId: string, firstDay: string) =>
  Live.shared<T[]>(`${path}/${teamId}/${firstDay}`, (emit, fail) => {
    const place: MirrorPlace = [teamId, path];
    const inWindow = (records: T[]) => records.filter(({date}) => date >= firstDay);
    let isStopped = false;
    let stopListening = () => {};

    mirror.read<Kept<T>>(place).then(kept => {
      if (isStopped) {
        return;
      }
      let records = inWindow(kept?.records ?? []);
      if (kept) {
        emit(records);
      }
      const lastSavedAt = records.reduce((last, {savedAt}) => Math.max(last, savedAt!), 0);
      const missing =
        kept && kept.firstDay <= firstDay && lastSavedAt > 0
          ? where('savedAt', '>=', new Date(lastSavedAt - OVERLAP_MS))
          : where('date', '>=', firstDay);
      stopListening = listenToQuery(
        query(recordsAt<T>(path), where('teamId', '==', teamId), missing),
      )(fresh => {
        records = newestVersions([...records, ...inWindow(fresh)]);
        emit(records);
        unawaited(mirror.write(place, {firstDay, records}));
      }, fail);
    });
    return () => {
      isStopped = true;
      stopListening();
    };
  });

export function liveJournal(teamId: string, today: string) {
  const firstDay = addDays(today, 1 - JOURNAL_DAYS);
  return Live.joined(`journal/${teamId}/${today}`, () => ({
    items: liveItems(teamId, today),
    logs: liveWindow<ExerciseLog>('exerciseLogs', teamId, firstDay),
    entries: liveWindow<JournalEntry>('journalEntries', teamId, firstDay),
  }));
}
