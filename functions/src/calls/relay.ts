import {createHmac, randomUUID} from 'node:crypto';
import type {IceSettings} from '@rallykin/core';

const CREDENTIAL_LIFETIME_MS = 2 * 3_600_000;

const SWITCH_WORDS: Record<string, boolean> = {'': false, false: false, true: true};

/**
 * The operator's STUN and TURN servers, with credentials by coturn's shared-secret scheme.
 * A setting that cannot be read is an error: guessing could give away members' addresses.
 */
export function iceSettingsFrom(env: NodeJS.ProcessEnv, now: number): IceSettings {
  const urls = env.ICE_URLS?.toLowerCase().match(/[^\s,]+/g) ?? [];
  const hasRelay = urls.some(url => url.startsWith('turn'));
  const relayOnly = SWITCH_WORDS[env.RELAY_ONLY?.trim().toLowerCase() ?? ''];
  const unreadable = urls.find(url => !/^(stun|turn)s?:[^/]+$/.test(url));

  if (unreadable) {
    throw new Error(`ICE_URLS: write "${unreadable}" like turn:relay.example.org:3478`);
  }
  if (relayOnly === undefined) {
    throw new Error('RELAY_ONLY is either true or false');
  }
  if (relayOnly && !hasRelay) {
    throw new Error('RELAY_ONLY needs a turn: or turns: address in ICE_URLS');
  }
  if (hasRelay && !env.TURN_SECRET) {
    throw new Error('A TURN server in ICE_URLS needs TURN_SECRET');
  }

  const expiresAt = now + CREDENTIAL_LIFETIME_MS;
  // A random name, so that the relay's log cannot be tied to an account.
  const username = `${Math.floor(expiresAt / 1000)}:${randomUUID()}`;
  const login = env.TURN_SECRET && {
    username,
    credential: createHmac('sha1', env.TURN_SECRET).update(username).digest('base64'),
  };
  return {iceServers: urls.length ? [{urls, ...login}] : [], relayOnly, expiresAt};
}
