import type {Transaction} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {change, inTransaction, memberRow} from '../database';
import {copiedFields, findAccount, type Account} from './readAccount';

export function writeMemberCopies(tx: Transaction, account: Account) {
  for (const [teamId, {role}] of Object.entries(account.user.seats)) {
    change(tx, memberRow(teamId, account.user.id), copiedFields(account, role === 'therapist'));
  }
}

// Triggers repeat and arrive out of order, so copy what is stored now, not what the event says.
const refreshCopies = (userId: string) =>
  inTransaction(async tx => {
    const account = await findAccount(tx, userId);
    if (account) {
      writeMemberCopies(tx, account);
    }
  });

export const copyNameToTeams = onDocumentUpdated(
  {document: 'users/{userId}', retry: true},
  async ({data, params}) => {
    const oldName = data?.before.get('displayName');
    if (oldName && oldName !== data?.after.get('displayName')) {
      await refreshCopies(params.userId);
    }
  },
);

export const copyRegistrationToTeams = onDocumentUpdated(
  {document: 'therapistProfiles/{userId}', retry: true},
  ({params}) => refreshCopies(params.userId),
);
