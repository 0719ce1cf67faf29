import {httpsCallable} from 'firebase/functions';
import type {FunctionName, ReplyOf, RequestOf} from '@rallykin/core';
import {backend} from './firebase';
import {requireNetwork} from './network';

export async function askServer<Name extends FunctionName>(name: Name, request: RequestOf<Name>) {
  requireNetwork();
  const reply = await httpsCallable(backend().functions, name, {timeout: 30_000})(request);
  return reply.data as ReplyOf<Name>;
}
