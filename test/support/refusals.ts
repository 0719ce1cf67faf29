import {setTimeout as sleep} from 'node:timers/promises';

/** The reason for which a function refused, or "allowed". */
export const outcomeOf = reply =>
  reply.then(
    () => 'allowed',
    error => error.details?.reason ?? error.message,
  );

/** For what a trigger does a little later. */
export async function eventually(check) {
  for (const deadline = Date.now() + 90_000; Date.now() < deadline; await sleep(200)) {
    try {
      return await check();
    } catch {}
  }
  return check();
}
