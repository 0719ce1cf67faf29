import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, createUserWithEmailAndPassword, getAuth} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';
import nacl from 'tweetnacl';
import type {FunctionName, ReplyOf, RequestOf} from '@rallykin/core';
import {KeyPairs} from '../../src/services/keys/KeyPairs';
import {toBase64} from '../../src/utils/bytes';
import {
  authEmulator,
  emulatorSettings,
  firestoreEmulator,
  functionsEmulator,
  urlOf,
} from '../emulatorSettings';

export interface Login {
  email: string;
  password: string;
}

export const randomLogin = (): Login => ({
  email: `${randomUUID().slice(0, 8)}@example.test`,
  password: randomUUID(),
});

/** Someone without a screen, who uses the real functions under the real rules. */
export class Person {
  id = '';
  readonly keyPair = nacl.box.keyPair();
  readonly publicKey = toBase64(this.keyPair.publicKey);
  readonly keyring = new KeyPairs({[this.publicKey]: toBase64(this.keyPair.secretKey)});
  readonly app = initializeApp(emulatorSettings.firebase, randomUUID());
  readonly auth = getAuth(this.app);
  readonly db = getFirestore(this.app);
  private readonly functions = getFunctions(this.app, emulatorSettings.region);

  constructor(
    readonly name: string,
    readonly login = randomLogin(),
  ) {
    connectAuthEmulator(this.auth, urlOf(authEmulator), {disableWarnings: true});
    connectFirestoreEmulator(this.db, firestoreEmulator.host, firestoreEmulator.port);
    connectFunctionsEmulator(this.functions, functionsEmulator.host, functionsEmulator.port);
  }

  get user() {
    return {id: this.id, publicKey: this.publicKey};
  }

  /** What their phone's keychain would hold. */
  get keychain() {
    const secrets = this.keyring.get();
    return {[`app.rallykin.keys.${this.id}`]: JSON.stringify({v: 1, secrets})};
  }

  async signUp() {
    const {email, password} = this.login;
    this.id = (await createUserWithEmailAndPassword(this.auth, email, password)).user.uid;
    await this.ask('createAccount', {publicKey: this.publicKey});
    await updateDoc(doc(this.db, 'users', this.id), {adviceAckAt: serverTimestamp()});
    return this;
  }

  async ask<Name extends FunctionName>(name: Name, request: RequestOf<Name>) {
    const reply = await httpsCallable(this.functions, name, {timeout: 170_000})(request);
    return reply.data as ReplyOf<Name>;
  }
}
