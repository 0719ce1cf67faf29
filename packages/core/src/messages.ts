import {z} from 'zod';
import {publicKey} from './accounts';
import {fileSecret} from './files';
import {instant, recordId, version} from './records';
import {paragraphs} from './text';

export const sealed = z.object({nonce: z.string(), ciphertext: z.string()});
export type Sealed = z.infer<typeof sealed>;

/** One symmetric key, boxed by its sender to each of some people. */
export const keyEnvelope = z.object({
  v: version,
  /** The key's hash. */
  keyId: recordId,
  epoch: z.int(),
  senderId: recordId,
  senderKey: publicKey,
  /** By user id. */
  wraps: z.record(recordId, sealed.extend({publicKey})),
});
export type KeyEnvelope = z.infer<typeof keyEnvelope>;

/** An envelope round one of a team's sharing keys, under which its files are wrapped. */
export type KeyGrant = KeyEnvelope & {teamId: string};

export const message = sealed.extend({
  v: version,
  id: recordId,
  senderId: recordId,
  epoch: z.int(),
  keyId: recordId,
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

export const messageText = paragraphs(4000);

export const messageBody = z.object({text: z.string(), file: fileSecret.nullable()});
export type MessageBody = z.infer<typeof messageBody>;

/** A person's secret keys under their recovery code, and that code under their own key. */
export const keyBackup = z.object({v: version, publicKey, secrets: sealed, code: sealed});
export type KeyBackup = z.infer<typeof keyBackup>;

/** By conversation id. */
export const readMarks = z.object({v: version, readAt: z.record(recordId, instant)});
export type ReadMarks = z.infer<typeof readMarks>;
