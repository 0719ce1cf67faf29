import {findMember, removalRefusal} from '@rallykin/core';
import {callable, refuse, refuseIf} from '../callable';
import {inTransaction} from '../database';
import {unseatMember} from './membership';
import {readOwnRoster} from './roster';

export const removeMember = callable('removeMember', ({teamId, userId}, {uid}) =>
  inTransaction(async tx => {
    const {roster, me} = await readOwnRoster(tx, teamId, uid);
    const target = findMember(roster, userId) ?? refuse('memberGone');
    refuseIf(removalRefusal(me, target));
    await unseatMember(tx, roster.team, target, me);
  }),
);
