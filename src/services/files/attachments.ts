import {fileSecret, type Attachment, type FileSecret, type KeyGrant} from '@rallykin/core';
import {openEnvelope, type KeyOwner} from '../keys/envelopes';
import {openWith, sealWith} from '../keys/secretBox';

export function wrapFile(file: FileSecret, keyId: string, key: Uint8Array): Attachment {
  const {storageKey, sizeBytes} = file;
  const {nonce, ciphertext} = sealWith(key, file);
  return {v: 1, id: storageKey, storageKey, sizeBytes, wrappedKey: ciphertext, nonce, keyId};
}

export const wrapForOwner = ({user, keyring}: KeyOwner, file: FileSecret) =>
  wrapFile(file, user.publicKey, keyring.ownKey(user.publicKey));

export function sharingKeyIn(owner: KeyOwner, grants: KeyGrant[], keyId: string) {
  for (const grant of grants.filter(one => one.keyId === keyId)) {
    const key = openEnvelope(owner, `team ${grant.teamId}`, grant);
    if (key) {
      return key;
    }
  }
  return null;
}

/** Null while this phone lacks the key: the owner's own, or a sharing key among the grants. */
export function unwrapFile(owner: KeyOwner, attachment: Attachment, grants: KeyGrant[] = []) {
  const {keyId, nonce, wrappedKey: ciphertext, storageKey} = attachment;
  const key = owner.keyring.holds(keyId)
    ? owner.keyring.ownKey(keyId)
    : sharingKeyIn(owner, grants, keyId);
  const file = key && fileSecret.safeParse(openWith(key, {nonce, ciphertext})).data;
  return file && file.storageKey === storageKey ? file : null;
}
