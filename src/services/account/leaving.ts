import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteUser, EmailAuthProvider, reauthenticateWithCredential} from 'firebase/auth';
import {backend} from '../backend/firebase';
import {requireNetwork} from '../backend/network';
import {errorCode, PlainProblem} from '../backend/problems';
import {unsentFiles, type Account} from './account';
import {signOut} from './signIn';

/** Unsent work and the keys stay, for this account's next sign-in. */
export async function signOutAndTidy(account: Account) {
  await signOut();
  await account.vault.dropCopies('all', unsentFiles(account));
}

/** The server clears up after the account. This clears the phone. */
export async function deleteAccount({user, keyring, vault}: Account, password: string) {
  requireNetwork();
  const login = backend().auth.currentUser!;
  await reauthenticateWithCredential(
    login,
    EmailAuthProvider.credential(login.email!, password),
  ).catch(error => {
    const isWrong = /wrong-password|invalid-credential/.test(errorCode(error));
    throw isWrong ? new PlainProblem('That password is not right.') : error;
  });
  await deleteUser(login);
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all([
    keyring.destroy(),
    vault.dropCopies('all', []),
    AsyncStorage.removeMany(keys.filter(key => key.split('/').includes(user.id))),
  ]);
}
