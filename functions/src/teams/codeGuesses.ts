import type {Transaction} from 'firebase-admin/firestore';
import type {Invite} from '@rallykin/core';
import {refuse} from '../callable';
import {inTransaction, invites, readOne, recordsAt} from '../database';

const MOST_WRONG_CODES = 10;
const WINDOW_MS = 15 * 60_000;

export const codeGuesses = recordsAt<{v: 1; count: number; firstAt: number}>('codeGuesses');

/** Looks a code up and works on its invite in one transaction, counting each person's misses. */
export async function withInvite<T extends object>(
  code: string,
  userId: string,
  work: (tx: Transaction, invite: Invite) => Promise<T>,
) {
  const result = await inTransaction(async tx => {
    const stored = await readOne(tx, codeGuesses.doc(userId));
    const {count, firstAt} =
      stored && Date.now() - stored.firstAt < WINDOW_MS ? stored : {count: 0, firstAt: Date.now()};
    if (count >= MOST_WRONG_CODES) {
      refuse('tooManyGuesses');
    }
    const invite = await readOne(tx, invites.doc(code));
    if (invite) {
      return work(tx, invite);
    }
    // Refusing here would roll the count back.
    tx.set(codeGuesses.doc(userId), {v: 1, count: count + 1, firstAt});
    return null;
  });
  return result ?? refuse('codeUnknown');
}
