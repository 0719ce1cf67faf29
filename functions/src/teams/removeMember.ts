import {findMember, removalRefusal} from '@rallykin/core';
import {callable, refuse, refuseIf} from '../callable';
import {inTransaction} from '../database';
import {unseat} from './membership';
import {readOwnRoster} from './roster';

export const removeMember = callable('removeMember', ({teamId, userId, endItems}, {uid}) =>
  inTransaction(async tx => {
    const {roster, me} = await readOwnRoster(tx, teamId, uid);
    const target = findMember(roster, userId) ?? refuse('memberGone');
    refuseIf(removalRefusal(me, target));
    const person = {userId, name: target.displayName};
    await unseat(
      tx,
      roster.team,
      target === me
        ? {news: {kind: 'left', ...person}, endItems}
        : {news: {kind: 'removed', ...person, byName: me.displayName}},
    );
  }),
);
