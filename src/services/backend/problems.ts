import {refusalSentences, type RefusalDetails} from '@rallykin/core';

/** An error whose message is fit to show to a person. */
export class PlainProblem extends Error {}

/** The server said no, and trying again by itself would not help. */
export class Refusal extends PlainProblem {}

export const UNREACHABLE =
  'Rallykin cannot be reached. Check your internet connection, then try again.';
export const PATIENCE_MS = 20_000;

const WRONG_LOGIN = 'That email or password is not right. Check them and try again.';

const sentencesByCode: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/email-already-in-use': 'That email already has an account. Go back and sign in.',
  'auth/invalid-email': 'Enter an email address like name@example.com.',
  'auth/network-request-failed': UNREACHABLE,
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been turned off. Ask your clinic for help.',
  'functions/deadline-exceeded': UNREACHABLE,
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'permission-denied': 'You do not have access to this any more.',
  unavailable: UNREACHABLE,
  // What Firestore's lite SDK calls a request that got no answer.
  unknown: UNREACHABLE,
};

export const errorCode = (error: unknown) => (error as {code?: string} | null)?.code ?? '';

export const refusalIn = (error: unknown) => (error as {details?: RefusalDetails} | null)?.details;

export const wasDenied = (error: unknown) => errorCode(error) === 'permission-denied';

/** The one place where an error becomes a sentence. */
export function sentenceFor(error: unknown): string {
  if (error instanceof PlainProblem) {
    return error.message;
  }
  const refusal = refusalIn(error);
  const sentence = refusal
    ? (refusal.problem ?? refusalSentences[refusal.reason])
    : sentencesByCode[errorCode(error)];
  return sentence ?? 'Something went wrong. Please try again.';
}

export const withDeadline = <T>(work: Promise<T>, ms: number) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new PlainProblem(UNREACHABLE)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
