import {serverTimestamp, writeBatch} from 'firebase/firestore';
import {z} from 'zod';
import type {Conversation, FileSecret, Message, MessageBody, Sealed} from '@rallykin/core';
import {ownedId} from '../../utils/ids';
import type {Account} from '../account/account';
import {backend, recordAt} from '../backend/firebase';
import {readOneFresh} from '../backend/freshReads';
import {Refusal} from '../backend/problems';
import {unwrapFile, wrapForOwner} from '../files/attachments';
import {shareFile} from '../files/fileRecords';
import {isOwnCurrentKey, sealEnvelope} from '../keys/envelopes';
import {newSecretKey} from '../keys/secretBox';
import type {Job} from '../offline/Outbox';
import {writeOnce} from '../offline/writeOnce';
import {readRoster} from '../teams/teams';
import {conversationRecord} from './conversations';
import {sealMessage} from './messageSeal';
import {SenderKeys} from './SenderKeys';

/** Even in the outbox, the text is sealed, under its sender's own key. */
export interface OutgoingMessage {
  teamId: string;
  conversationId: string;
  ownKey: string;
  text: Sealed;
}

export function sendMessage(
  account: Account,
  conversation: Conversation,
  text: string,
  file: FileSecret | null,
) {
  const {user, keyring, outbox} = account;
  const id = ownedId(user.id);
  const content: OutgoingMessage = {
    teamId: conversation.teamId,
    conversationId: conversation.id,
    ownKey: user.publicKey,
    text: keyring.sealOwn(text, user.publicKey),
  };
  // Texts keep their order, and do not wait behind a long upload.
  const lane = file ? id : conversation.id;
  return outbox.put({
    id,
    kind: 'message',
    lane,
    content,
    files: file ? [wrapForOwner(account, file)] : [],
  });
}

export function bodyOf(
  account: Account,
  {content, files: [file]}: Job<OutgoingMessage>,
): MessageBody | null {
  const text = z.string().safeParse(account.keyring.unsealOwn(content.text, content.ownKey)).data;
  return text === undefined ? null : {text, file: file ? unwrapFile(account, file) : null};
}

export async function deliverMessage(account: Account, job: Job<OutgoingMessage>) {
  const {id, content, files} = job;
  const {teamId, conversationId} = content;
  const senderId = account.user.id;
  const keys = SenderKeys.of(account, teamId, conversationId);
  const record = recordAt<Message>(`conversations/${conversationId}/messages/${id}`);
  const body = bodyOf(account, job);
  if (!body) {
    throw new Refusal('This message was written with a key that this phone no longer has.');
  }

  const sealAndWrite = async () => {
    const {epoch, memberIds} = (await readOneFresh(conversationRecord(conversationId))).data()!;
    const {members} = await readRoster(teamId);
    const recipients = account.pins.unblocked(
      members.filter(({userId}) => memberIds.includes(userId)),
    );

    const batch = writeBatch(backend().db);
    let senderKey = keys
      .known()
      .find(({envelope}) => isOwnCurrentKey(account, envelope, epoch, recipients));
    if (!senderKey) {
      const key = newSecretKey();
      senderKey = {
        key,
        envelope: sealEnvelope(account, {scope: keys.scope, epoch, key}, recipients),
      };
      batch.set(keys.recordOf(senderKey.envelope), senderKey.envelope);
    }
    const sealed = sealMessage(senderKey.key, {conversationId, senderId, id}, body);
    const {keyId} = senderKey.envelope;
    batch.set(record, {v: 1, id, senderId, epoch, keyId, ...sealed, createdAt: serverTimestamp()});
    files.forEach(file => shareFile(batch, file, 'conversationIds', conversationId));
    await batch.commit();
    keys.remember(senderKey);
  };
  await writeOnce(record, () => true, sealAndWrite);
}
