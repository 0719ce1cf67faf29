import {takingTurns, type Team} from '@rallykin/core';
import type {Account} from '../account/account';
import {mirror} from '../offline/mirror';
import {forwardKeys, keysOwed, readTeamKeys} from './teamFiles';

const RECENT_MS = 30 * 24 * 3_600_000;

// One round at a time, each from a fresh reading, so that no key is granted twice.
const inTurn = takingTurns();

async function forwardNow(account: Account, teamId: string) {
  const teamKeys = await readTeamKeys(teamId);
  const owed = keysOwed(account, teamKeys).filter(({needsTap}) => !needsTap);
  if (owed.length > 0) {
    await forwardKeys(account, teamKeys.roster, owed);
  }
  await mirror.write([teamId, 'forwardedEpoch'], teamKeys.roster.team.epoch);
}

export const forwardToNewcomers = (account: Account, teamId: string) =>
  inTurn(() => forwardNow(account, teamId));

/**
 * Forwards file keys in each team whose members changed lately, once for each change. Older
 * changes are met when the team is next opened, so a start does not read a whole caseload's keys.
 */
export const forwardAfterChanges = (account: Account, teams: Team[]) =>
  Promise.all(
    teams
      .filter(({memberIds, epochAt}) => memberIds.length > 1 && Date.now() - epochAt < RECENT_MS)
      .map(({id, epoch}) =>
        inTurn(
          async () =>
            (await mirror.read([id, 'forwardedEpoch'])) === epoch || forwardNow(account, id),
        ),
      ),
  );
