import {createCipheriv} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {
  doc,
  getDoc,
  getDocs,
  collection,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import {judgeFile, type FileSecret, type TeamMember} from '@rallykin/core';
import {wrapFile} from '../../src/services/files/attachments';
import {sealEnvelope} from '../../src/services/keys/envelopes';
import {newSecretKey} from '../../src/services/keys/secretBox';
import {sealMessage} from '../../src/services/messages/messageSeal';
import {toBase64} from '../../src/utils/bytes';
import {ownedId} from '../../src/utils/ids';
import type {Person} from './Person';

export const sample = (name: string) => `dev/seed/samples/${name}`;

/** Uploads one of the samples, each of which fits one chunk. */
export async function uploadSample(
  {id: ownerId, db}: Person,
  name: string,
  audience: object,
): Promise<FileSecret> {
  const plain = readFileSync(sample(name));
  const key = newSecretKey();
  const firstAndLastChunk = Buffer.alloc(12).fill(1, 11);
  const cipher = createCipheriv('aes-256-gcm', key, firstAndLastChunk);
  const base64 = Buffer.concat([
    cipher.update(plain),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
  const storageKey = ownedId(ownerId);
  await setDoc(doc(db, 'files', storageKey), {
    v: 1,
    ownerId,
    teamIds: [],
    conversationIds: [],
    ...audience,
    sharedAt: serverTimestamp(),
  });
  await setDoc(doc(db, `files/${storageKey}/chunks/0`), {v: 1, base64});
  return {...judgeFile({name, sizeBytes: plain.length}).accepted!, storageKey, key: toBase64(key)};
}

async function newKeyFor(sender: Person, kind: 'team' | 'conversation', id: string) {
  const {epoch, memberIds, teamId = id} = (await getDoc(doc(sender.db, `${kind}s`, id))).data()!;
  const rows = await getDocs(
    query(collection(sender.db, 'teamMembers'), where('teamId', '==', teamId)),
  );
  const members = rows.docs
    .map(row => row.data() as TeamMember)
    .filter(({userId}) => memberIds.includes(userId));
  const key = newSecretKey();
  return {key, envelope: sealEnvelope(sender, {scope: `${kind} ${id}`, epoch, key}, members)};
}

export async function wrapForTeam(sharer: Person, teamId: string, files: FileSecret[]) {
  const {key, envelope} = await newKeyFor(sharer, 'team', teamId);
  await setDoc(doc(sharer.db, 'keyGrants', ownedId(sharer.id)), {...envelope, teamId});
  return {
    attachments: files.map(file => wrapFile(file, envelope.keyId, key)),
    keyEpoch: envelope.epoch,
  };
}

export async function say(
  sender: Person,
  conversationId: string,
  text: string,
  file: FileSecret | null = null,
) {
  const {key, envelope} = await newKeyFor(sender, 'conversation', conversationId);
  const {senderId, keyId, epoch} = envelope;
  const id = ownedId(senderId);
  const sealed = sealMessage(key, {conversationId, senderId, id}, {text, file});
  await writeBatch(sender.db)
    .set(doc(sender.db, `conversations/${conversationId}/keys/${senderId}_${keyId}`), envelope)
    .set(doc(sender.db, `conversations/${conversationId}/messages/${id}`), {
      v: 1,
      id,
      senderId,
      epoch,
      keyId,
      ...sealed,
      createdAt: serverTimestamp(),
    })
    .commit();
  return {id, key, envelope};
}
