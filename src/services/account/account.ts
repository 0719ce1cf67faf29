import AsyncStorage from '@react-native-async-storage/async-storage';
import {serverTimestamp, updateDoc} from 'firebase/firestore';
import {unawaited, type RequestOf, type TherapistProfile, type User} from '@rallykin/core';
import type {MediaStore} from '../../types/media';
import {askServer} from '../backend/askServer';
import {recordAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {liveRecord} from '../backend/liveRecords';
import {confirmed, requireNetwork} from '../backend/network';
import {PLAIN_FOLDER, remove, removePickerLeftovers} from '../files/disk';
import {FileVault} from '../files/FileVault';
import {Keyring} from '../keys/Keyring';
import {PinnedKeys} from '../keys/PinnedKeys';
import {Drafts} from '../offline/Drafts';
import {mirror} from '../offline/mirror';
import {Outbox} from '../offline/Outbox';
import {chosenSignUpPath} from './signIn';

export const unsentFiles = ({outbox}: {outbox: Outbox}) =>
  outbox.get().jobs.flatMap(({files}) => files);

async function openOnThisPhone(userId: string, media: MediaStore) {
  const [keyring, pins, outbox, signUpPath] = await Promise.all([
    Keyring.open(userId),
    PinnedKeys.open(userId),
    Outbox.open(userId, AsyncStorage),
    chosenSignUpPath(),
    // An app that was killed may have left a decrypted file behind.
    remove(PLAIN_FOLDER),
    removePickerLeftovers(),
  ]);
  const drafts = await Drafts.open(keyring);
  return {keyring, pins, outbox, signUpPath, drafts, vault: new FileVault(userId, media)};
}

export type Account = Awaited<ReturnType<typeof openOnThisPhone>> & {user: User};

export const userRecord = (userId: string) => recordAt<User>(`users/${userId}`);

async function createAccount(keyring: Keyring) {
  await askServer('createAccount', {publicKey: await keyring.addKeyPair()});
}

/** A signed-in person's account. It is created here if sign-up has not got that far. */
export const liveAccount = (userId: string, media: MediaStore) =>
  Live.shared<Account>(`account/${userId}`, (emit, fail) => {
    const parts = Live.joined(`accountParts/${userId}`, () => ({
      user: liveRecord(userRecord(userId), ['own', 'user']),
      local: Live.fetched(`onThisPhone/${userId}`, () => openOnThisPhone(userId, media)),
    }));
    let hasBeenCreated = false;
    return parts.follow(({user, local}) => {
      if (user) {
        unawaited(mirror.keepTeams(Object.keys(user.seats)));
        local.drafts.keepTeams(Object.keys(user.seats));
        emit({user, ...local});
      } else if (!hasBeenCreated) {
        createAccount(local.keyring).catch(fail);
      }
      hasBeenCreated = true;
    }, fail);
  });

export const liveTherapistProfile = (userId: string) =>
  liveRecord(recordAt<TherapistProfile>(`therapistProfiles/${userId}`), [
    'own',
    'therapistProfile',
  ]);

export const acknowledgeAdvice = (userId: string) =>
  confirmed(() => updateDoc(userRecord(userId), {adviceAckAt: serverTimestamp()}));

export const rename = (userId: string, displayName: string) =>
  confirmed(() => updateDoc(userRecord(userId), {displayName}));

/** Also corrects a registration, in all but its discipline. */
export const registerTherapist = (registration: RequestOf<'registerTherapist'>) =>
  askServer('registerTherapist', registration);

export async function moveAccountToThisPhone({user, keyring}: Account) {
  requireNetwork();
  await askServer('publishKey', {publicKey: await keyring.addKeyPair(), replaces: user.publicKey});
}
