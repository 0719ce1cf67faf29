import {setTimeout as sleep} from 'node:timers/promises';
import {dayAt} from '@rallykin/core';
import {TIME_ZONE} from '../../dev/seed/teams';

export const LONGEST_TEST_MS = 240_000;

/** Keeps a test's "today" the same from its first step to its last. */
export async function waitOutMidnight() {
  while (dayAt(Date.now(), TIME_ZONE) !== dayAt(Date.now() + LONGEST_TEST_MS, TIME_ZONE)) {
    await sleep(1000);
  }
}
