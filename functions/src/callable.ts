import {HttpsError, onCall, type FunctionsErrorCode} from 'firebase-functions/https';
import {
  refusalSentences,
  requests,
  type CheckedRequest,
  type FunctionName,
  type RefusalDetails,
  type RefusalReason,
  type ReplyOf,
} from '@rallykin/core';

const errorCodes: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  badRequest: 'invalid-argument',
  notMember: 'permission-denied',
  tooManyGuesses: 'resource-exhausted',
};

export function refuse(reason: RefusalReason, problem?: string): never {
  const details: RefusalDetails = problem ? {reason, problem} : {reason};
  throw new HttpsError(
    errorCodes[reason] ?? 'failed-precondition',
    problem ?? refusalSentences[reason],
    details,
  );
}

export function refuseIf(reason: RefusalReason | null) {
  if (reason) {
    refuse(reason);
  }
}

export interface Caller {
  uid: string;
  email: string;
}

/** A function for signed-in people, whose request is checked against its schema in core. */
export function callable<Name extends FunctionName>(
  name: Name,
  answer: (request: CheckedRequest<Name>, caller: Caller) => Promise<ReplyOf<Name>>,
) {
  return onCall(({auth, data}) => {
    if (!auth) {
      refuse('signedOut');
    }
    const checked = requests[name].safeParse(data, {error: () => refusalSentences.badRequest});
    if (!checked.success) {
      refuse('badRequest', checked.error.issues[0]?.message);
    }
    const caller = {uid: auth.uid, email: auth.token.email ?? ''};
    return answer(checked.data as CheckedRequest<Name>, caller);
  });
}
