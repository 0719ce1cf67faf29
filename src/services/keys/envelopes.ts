import {z} from 'zod';
import type {KeyEnvelope, TeamMember, User} from '@rallykin/core';
import {fromBase64, toBase64} from '../../utils/bytes';
import type {KeyPairs} from './KeyPairs';
import {idOfKey} from './secretBox';

export interface KeyOwner {
  user: Pick<User, 'id' | 'publicKey'>;
  keyring: KeyPairs;
}

export type Recipient = Pick<TeamMember, 'userId' | 'publicKey'>;

/** What a key is for. It is sealed in with the key, so that the server cannot put it to other use. */
export type KeyScope = `${'conversation' | 'team'} ${string}`;

const wrappedKey = z.object({
  scope: z.string(),
  epoch: z.int(),
  senderId: z.string(),
  key: z.base64(),
});

export function sealEnvelope(
  {user, keyring}: KeyOwner,
  {scope, epoch, key}: {scope: KeyScope; epoch: number; key: Uint8Array},
  recipients: Recipient[],
): KeyEnvelope {
  const content = {scope, epoch, senderId: user.id, key: toBase64(key)};
  const wrapFor = (publicKey: string) => ({
    publicKey,
    ...keyring.seal(content, {ours: user.publicKey, theirs: publicKey}),
  });
  return {
    v: 1,
    keyId: idOfKey(key),
    epoch,
    senderId: user.id,
    senderKey: user.publicKey,
    wraps: Object.fromEntries(
      recipients.map(({userId, publicKey}) => [userId, wrapFor(publicKey)]),
    ),
  };
}

/** Null unless it was sealed for this person, for this use, and is as its sender left it. */
export function openEnvelope({user, keyring}: KeyOwner, scope: KeyScope, envelope: KeyEnvelope) {
  const wrap = envelope.wraps[user.id];
  const content = wrap && keyring.unseal(wrap, {ours: wrap.publicKey, theirs: envelope.senderKey});
  const {data} = wrappedKey.safeParse(content);
  if (
    data?.scope !== scope ||
    data.epoch !== envelope.epoch ||
    data.senderId !== envelope.senderId
  ) {
    return null;
  }
  const key = fromBase64(data.key);
  return idOfKey(key) === envelope.keyId ? key : null;
}

export const reaches = ({wraps}: KeyEnvelope, {userId, publicKey}: Recipient) =>
  wraps[userId]?.publicKey === publicKey;

/** True of a key that this person made in this epoch, for exactly these people. */
export const isOwnCurrentKey = (
  {user}: KeyOwner,
  envelope: KeyEnvelope,
  epoch: number,
  recipients: Recipient[],
) =>
  envelope.senderKey === user.publicKey &&
  envelope.epoch === epoch &&
  Object.keys(envelope.wraps).length === recipients.length &&
  recipients.every(recipient => reaches(envelope, recipient));
