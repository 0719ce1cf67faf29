import {addDoc} from 'firebase/firestore';
import nacl from 'tweetnacl';
import {z} from 'zod';
import {randomCode, RECOVERY_CODE_LENGTH, type KeyBackup} from '@rallykin/core';
import {toJsonBytes} from '../../utils/bytes';
import type {Account} from '../account/account';
import {recordsAt} from '../backend/firebase';
import {liveRecords} from '../backend/liveRecords';
import {confirmed} from '../backend/network';
import {PlainProblem} from '../backend/problems';
import type {KeyOwner} from './envelopes';
import {openWith, sealWith} from './secretBox';

const backupsOf = (userId: string) => recordsAt<KeyBackup>(`users/${userId}/keyBackups`);

const keyFrom = (code: string) =>
  nacl.hash(toJsonBytes(['rallykin recovery code', 1, code])).slice(0, 32);

export const liveBackups = (userId: string) =>
  liveRecords(`keyBackups/${userId}`, backupsOf(userId), ['own', 'keyBackups']);

export const newRecoveryCode = () => randomCode(RECOVERY_CODE_LENGTH, nacl.randomBytes);

/** The code that brings the current key back, if one has been saved. */
export function savedRecoveryCode({user, keyring}: KeyOwner, backups: KeyBackup[]) {
  const backup = backups.find(({publicKey}) => publicKey === user.publicKey);
  return backup && z.string().safeParse(keyring.unsealOwn(backup.code, user.publicKey)).data;
}

export const saveRecoveryCode = ({user, keyring}: KeyOwner, code: string) =>
  confirmed(() =>
    addDoc(backupsOf(user.id), {
      v: 1,
      publicKey: user.publicKey,
      secrets: sealWith(keyFrom(code), keyring.get()),
      code: keyring.sealOwn(code, user.publicKey),
    }),
  );

export async function recoverKeys({user, keyring}: Account, code: string, backups: KeyBackup[]) {
  const opened = backups.map(({secrets}) => openWith(keyFrom(code), secrets)).find(Boolean);
  if (!opened) {
    throw new PlainProblem('That is not this account’s recovery code. Check it again.');
  }
  await keyring.add(z.record(z.string(), z.string()).parse(opened));
  if (!keyring.holds(user.publicKey)) {
    throw new PlainProblem(
      'That code is older than your last phone. Enter a newer one, or go back.',
    );
  }
}
