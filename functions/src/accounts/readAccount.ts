import type {Transaction} from 'firebase-admin/firestore';
import type {TherapistProfile, User} from '@rallykin/core';
import {refuse} from '../callable';
import {readOne, therapistProfiles, users} from '../database';

export interface Account {
  user: User;
  profile?: TherapistProfile;
}

export async function findAccount(tx: Transaction, userId: string): Promise<Account | undefined> {
  const [user, profile] = await Promise.all([
    readOne(tx, users.doc(userId)),
    readOne(tx, therapistProfiles.doc(userId)),
  ]);
  return user && {user, profile};
}

/** The account of someone who may act: it exists, and the advice notice is acknowledged. */
export async function readAccount(tx: Transaction, userId: string) {
  const account = (await findAccount(tx, userId)) ?? refuse('noAccount');
  return account.user.adviceAckAt === null ? refuse('adviceNotRead') : account;
}

/** What a member row repeats from its account. */
export const copiedFields = ({user, profile}: Account, asTherapist: boolean) => ({
  displayName: user.displayName,
  publicKey: user.publicKey,
  regBody: asTherapist && profile ? profile.regBody : null,
  regNumber: asTherapist && profile ? profile.regNumber : null,
});
