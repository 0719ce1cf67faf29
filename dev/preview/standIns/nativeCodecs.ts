// For react-native-quick-crypto and -quick-base64, in a browser and in Node alike.
import {Buffer} from 'buffer';

export const {subtle} = crypto;

export const toByteArray = (base64: string) => new Uint8Array(Buffer.from(base64, 'base64'));

export const fromByteArray = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64');
