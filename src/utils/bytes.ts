import {Buffer} from 'buffer';

export const toBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
export const fromBase64 = (text: string): Uint8Array => Buffer.from(text, 'base64');

export const toJsonBytes = (value: unknown): Uint8Array => Buffer.from(JSON.stringify(value));
export const fromJsonBytes = (bytes: Uint8Array): unknown =>
  JSON.parse(Buffer.from(bytes).toString());
