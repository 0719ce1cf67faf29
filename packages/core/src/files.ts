import {z} from 'zod';
import {recordId, version} from './records';
import {tidyLine} from './text';

export const LARGEST_FILE_BYTES = 52_428_800;
export const CHUNK_BYTES = 512 * 1024;

export const chunkCount = (sizeBytes: number) => Math.ceil(sizeBytes / CHUNK_BYTES);

const mimesByExtension = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  heic: 'image/heic',
  heif: 'image/heif',
  mp4: 'video/mp4',
  m4v: 'video/mp4',
  mov: 'video/quicktime',
  pdf: 'application/pdf',
} as const;

const mime = z.enum(Object.values(mimesByExtension));
export type Mime = z.infer<typeof mime>;
export type FileKind = 'image' | 'video' | 'pdf';

export const kindOf = (type: Mime) =>
  (type === 'application/pdf' ? 'pdf' : type.split('/')[0]) as FileKind;

export const extensionFor = (type: Mime) =>
  Object.entries(mimesByExtension).find(([, known]) => known === type)![0];

/** All that is needed to fetch and open a file. It is only ever stored sealed. */
export const fileSecret = z.object({
  storageKey: recordId,
  sizeBytes: z.int().min(1).max(LARGEST_FILE_BYTES),
  key: z.base64(),
  name: z.string().max(200),
  mime,
});
export type FileSecret = z.infer<typeof fileSecret>;

/** A file on an exercise, a program item or a journal entry. `wrappedKey` seals its FileSecret. */
export const attachment = z.object({
  v: version,
  id: recordId,
  storageKey: recordId,
  sizeBytes: fileSecret.shape.sizeBytes,
  wrappedKey: z.string(),
  nonce: z.string(),
  /** What it is wrapped with: its owner's public key, or the id of a team's sharing key. */
  keyId: z.string(),
});
export type Attachment = z.infer<typeof attachment>;

const isAttachment = (value: unknown) => attachment.safeParse(value).success;

/** Rules cannot look inside a list, so a malformed attachment is dropped as its record is read. */
export function withSoundAttachments<T>(record: T): T {
  const {attachments, photo} = record as {attachments?: unknown[]; photo?: unknown};
  if (attachments) {
    return {...record, attachments: attachments.filter(isAttachment)};
  }
  return photo && !isAttachment(photo) ? {...record, photo: null} : record;
}

export function sizeInWords(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  // Rounded up, so that a file just over the limit never reads as "50 MB".
  return kilobytes < 1000 ? `${kilobytes} kB` : `${Math.ceil((kilobytes * 10) / 1024) / 10} MB`;
}

export interface OfferedFile {
  name: string;
  type?: string | null;
  sizeBytes: number;
}

/** The picker's type decides. The name's ending does when the picker has no type that we know. */
export function judgeFile({name, type, sizeBytes}: OfferedFile) {
  const tidyName = tidyLine(name).slice(-120);
  const extension = /\.(\w+)$/.exec(tidyName)?.[1]?.toLowerCase();
  const found =
    mime.safeParse(type?.split(';')[0]?.trim().toLowerCase()).data ??
    mime.safeParse(mimesByExtension[extension as 'pdf']).data;
  if (!found) {
    return {
      refusal: `“${tidyName}” cannot be used. Choose a photo, an MP4 or MOV video, or a PDF.`,
    };
  }
  if (sizeBytes > LARGEST_FILE_BYTES) {
    return {refusal: `“${tidyName}” is ${sizeInWords(sizeBytes)}. A file can be up to 50 MB.`};
  }
  return sizeBytes > 0
    ? {accepted: {name: tidyName, mime: found, sizeBytes}}
    : {refusal: `“${tidyName}” is empty.`};
}
