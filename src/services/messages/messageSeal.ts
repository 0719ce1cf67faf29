import {z} from 'zod';
import {messageBody, version, type Message, type MessageBody} from '@rallykin/core';
import {openWith, sealWith} from '../keys/secretBox';

/** Where a message belongs. It is sealed in with the body, so the server cannot move or relabel it. */
export interface MessagePlace {
  conversationId: string;
  senderId: string;
  id: string;
}

const content = z.object({v: version, place: z.string(), body: messageBody});

const placeOf = ({conversationId, senderId, id}: MessagePlace) =>
  [conversationId, senderId, id].join('/');

export const sealMessage = (key: Uint8Array, place: MessagePlace, body: MessageBody) =>
  sealWith(key, {v: 1, place: placeOf(place), body});

export function openMessage(key: Uint8Array, conversationId: string, message: Message) {
  const {data} = content.safeParse(openWith(key, message));
  return data?.place === placeOf({...message, conversationId}) ? data.body : null;
}
