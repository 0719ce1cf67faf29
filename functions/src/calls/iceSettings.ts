import {callable, refuse} from '../callable';
import {users} from '../database';
import {iceSettingsFrom} from './relay';

export const getIceSettings = callable('getIceSettings', async (_, {uid}) => {
  const seats = (await users.doc(uid).get()).data()?.seats ?? {};
  if (Object.keys(seats).length === 0) {
    refuse('notMember');
  }
  const now = Date.now();
  return {...iceSettingsFrom(process.env, now), now};
});
