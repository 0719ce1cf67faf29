import {v4 as uuid} from 'uuid';

/** The rules let a person create only ids that start with their own. */
export const ownedId = (userId: string, unique: string = uuid()) => `${userId}_${unique}`;
