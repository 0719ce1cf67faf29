import type {Query} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {addDays, dayAt, firstSummaryDay, summarise, type JournalRecord} from '@rallykin/core';
import {
  change,
  exerciseLogs,
  inTransaction,
  journalEntries,
  programItems,
  readOne,
  teams,
  teamSummaries,
} from '../database';

/** Works the summary out afresh, because triggers repeat and arrive out of order. */
export async function refreshSummary(teamId: string) {
  const teamSnapshot = await teams.doc(teamId).get();
  const team = teamSnapshot.data();
  if (!team) {
    return;
  }
  // Everything below is read after this instant, so it holds every write made before it.
  const {seconds, nanoseconds} = teamSnapshot.readTime;
  const readMicros = seconds * 1e6 + Math.floor(nanoseconds / 1000);
  const today = dayAt(Date.now(), team.timeZone);
  const first = firstSummaryDay(today);

  const ofTeam = <T>(records: Query<T>) => records.where('teamId', '==', teamId);
  const read = async <T>(query: Query<T>) => (await query.get()).docs.map(found => found.data());
  const latest = <T extends JournalRecord>(records: Query<T>) =>
    read(
      ofTeam(records)
        .where('undone', '==', false)
        .where('date', '<=', addDays(today, 1))
        .orderBy('date', 'desc')
        .limit(1),
    );

  const [items, logs, ...lasts] = await Promise.all([
    read(ofTeam(programItems).where('endedOn', '>=', first)),
    read(ofTeam(exerciseLogs).where('date', '>=', first)),
    latest(exerciseLogs),
    latest(journalEntries),
  ]);
  const lastJournalDay =
    lasts
      .flat()
      .map(({date}) => date)
      .sort()
      .pop() ?? null;

  await inTransaction(async tx => {
    const stored = await readOne(tx, teamSummaries.doc(teamId));
    if (stored && stored.readMicros <= readMicros) {
      change(tx, teamSummaries.doc(teamId), {
        ...summarise(items, logs, today),
        lastJournalDay,
        readMicros,
      });
    }
  });
}

const refreshOnWriteTo = (collection: string) =>
  onDocumentWritten(
    {document: `${collection}/{id}`, retry: true},
    ({data}) => data?.after.exists && refreshSummary(data.after.get('teamId')),
  );

export const followLog = refreshOnWriteTo('exerciseLogs');
export const followEntry = refreshOnWriteTo('journalEntries');
