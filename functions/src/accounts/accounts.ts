import {getAuth} from 'firebase-admin/auth';
import {callable, refuse} from '../callable';
import {
  change,
  conversations,
  inTransaction,
  readAll,
  readOne,
  teams,
  therapistProfiles,
  users,
} from '../database';
import {nextEpoch} from '../teams/membership';
import {writeMemberCopies} from './memberCopies';
import {readAccount} from './readAccount';

export const createAccount = callable('createAccount', ({publicKey}, {uid, email}) =>
  inTransaction(async tx => {
    if (!(await readOne(tx, users.doc(uid)))) {
      // A token outlives its deleted account by up to an hour.
      await getAuth()
        .getUser(uid)
        .catch(() => refuse('signedOut'));
      tx.create(users.doc(uid), {
        v: 1,
        id: uid,
        authUid: uid,
        role: null,
        displayName: '',
        email,
        adviceAckAt: null,
        publicKey,
        seats: {},
        createdAt: Date.now(),
      });
    }
  }),
);

export const registerTherapist = callable('registerTherapist', ({displayName, ...details}, {uid}) =>
  inTransaction(async tx => {
    const {profile} = await readAccount(tx, uid);
    if (profile && profile.discipline !== details.discipline) {
      refuse('disciplineFixed');
    }
    tx.set(therapistProfiles.doc(uid), {v: 1, userId: uid, ...details});
    change(tx, users.doc(uid), {role: 'therapist', displayName});
  }),
);

export const publishKey = callable('publishKey', ({publicKey, replaces}, {uid}) =>
  inTransaction(async tx => {
    const {user, profile} = await readAccount(tx, uid);
    if (user.publicKey === publicKey) {
      return;
    }
    if (user.publicKey !== replaces) {
      refuse('keyChanged');
    }
    const joined = await readAll(tx, conversations.where('memberIds', 'array-contains', uid));
    const ownTeams = await readAll(tx, teams.where('memberIds', 'array-contains', uid));
    change(tx, users.doc(uid), {publicKey});
    ownTeams.forEach(team => change(tx, teams.doc(team.id), nextEpoch(team)));
    writeMemberCopies(tx, {user: {...user, publicKey}, profile});
    joined.forEach(({id, epoch}) => change(tx, conversations.doc(id), {epoch: epoch + 1}));
  }),
);
