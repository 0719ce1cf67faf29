import {serverTimestamp, updateDoc, type UpdateData} from 'firebase/firestore';
import type {RequestOf, TherapistProfile, User} from '@rallykin/core';
import type {SignUpPath} from '../../types/routes';
import {askServer} from '../backend/askServer';
import {recordAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {liveRecord} from '../backend/liveRecords';
import {requireNetwork} from '../backend/network';
import {withPatience} from '../backend/problems';
import {Keyring} from '../keys/Keyring';
import {PinnedKeys} from '../keys/PinnedKeys';
import {chosenSignUpPath} from './signIn';

interface OnThisPhone {
  keyring: Keyring;
  pins: PinnedKeys;
  signUpPath: SignUpPath;
}

export interface Account extends OnThisPhone {
  user: User;
}

export const userRecord = (userId: string) => recordAt<User>(`users/${userId}`);

const onThisPhone = (userId: string) =>
  Live.shared<OnThisPhone>(`onThisPhone/${userId}`, (emit, fail) => {
    Promise.all([Keyring.open(userId), PinnedKeys.open(userId), chosenSignUpPath()]).then(
      ([keyring, pins, signUpPath]) => emit({keyring, pins, signUpPath}),
      fail,
    );
    return () => {};
  });

async function createAccount(keyring: Keyring) {
  await askServer('createAccount', {publicKey: await keyring.addKeyPair()});
}

/** A signed-in person's account. It is created here if sign-up has not got that far. */
export const liveAccount = (userId: string) =>
  Live.shared<Account>(`account/${userId}`, (emit, fail) => {
    const parts = Live.joined(`accountParts/${userId}`, () => ({
      user: liveRecord(userRecord(userId)),
      local: onThisPhone(userId),
    }));
    let hasBeenCreated = false;
    return parts.follow(({user, local}) => {
      if (user) {
        emit({user, ...local});
      } else if (!hasBeenCreated) {
        createAccount(local.keyring).catch(fail);
      }
      hasBeenCreated = true;
    }, fail);
  });

export const liveTherapistProfile = (userId: string) =>
  liveRecord(recordAt<TherapistProfile>(`therapistProfiles/${userId}`));

async function changeOwnRecord(userId: string, fields: UpdateData<User>) {
  requireNetwork();
  await withPatience(updateDoc(userRecord(userId), fields));
}

export const acknowledgeAdvice = (userId: string) =>
  changeOwnRecord(userId, {adviceAckAt: serverTimestamp()});

export const rename = (userId: string, displayName: string) =>
  changeOwnRecord(userId, {displayName});

export const registerTherapist = (registration: RequestOf<'registerTherapist'>) =>
  askServer('registerTherapist', registration);

export async function moveAccountToThisPhone({user, keyring}: Account) {
  requireNetwork();
  await askServer('publishKey', {publicKey: await keyring.addKeyPair(), replaces: user.publicKey});
}
