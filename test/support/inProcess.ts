import './admin';
import * as functions from '../../functions/src';

export {functions};

/**
 * Runs a function here, against the emulator's database. The Functions emulator would start a
 * process for each request that overlaps another, and so spread out what should collide.
 */
export const runHere = async ({id}, name, data) =>
  functions[name].run({auth: {uid: id, token: {}}, data});
