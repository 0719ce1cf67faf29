import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as signOutOfFirebase,
} from 'firebase/auth';
import {unawaited} from '@rallykin/core';
import type {SignUpPath} from '../../types/routes';
import {backend} from '../backend/firebase';
import {Live} from '../backend/Live';
import {requireNetwork} from '../backend/network';
import {errorCode} from '../backend/problems';
import {mirror} from '../offline/mirror';

const SIGN_UP_PATH = 'rallykin/v1/signUpPath';

interface Login {
  email: string;
  password: string;
}

export const signedInUserId = () =>
  Live.shared<string | null>('auth', emit => {
    const stop = mirror.resume().then(lastOwnerId => {
      if (lastOwnerId) {
        emit(lastOwnerId);
      }
      return onAuthStateChanged(backend().auth, person => {
        unawaited(mirror.belongTo(person?.uid ?? null));
        emit(person?.uid ?? null);
      });
    });
    return () => unawaited(stop.then(unsubscribe => unsubscribe()));
  });

export async function signIn({email, password}: Login) {
  requireNetwork();
  await signInWithEmailAndPassword(backend().auth, email, password);
}

export async function signUp({email, password}: Login, path: SignUpPath) {
  requireNetwork();
  await AsyncStorage.setItem(SIGN_UP_PATH, path);
  await createUserWithEmailAndPassword(backend().auth, email, password);
}

/** Lets a half-finished sign-up resume where it stopped. */
export const chosenSignUpPath = async (): Promise<SignUpPath> =>
  (await AsyncStorage.getItem(SIGN_UP_PATH)) === 'therapist' ? 'therapist' : 'invite';

export async function sendResetLink(email: string) {
  requireNetwork();
  try {
    await sendPasswordResetEmail(backend().auth, email);
  } catch (error) {
    // Who has an account here is health information, so an unknown address looks the same.
    if (errorCode(error) !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export const signOut = () => signOutOfFirebase(backend().auth);
