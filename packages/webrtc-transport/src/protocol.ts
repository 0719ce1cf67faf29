import {z} from 'zod';
import {CALL_CARDS} from '@rallykin/core';

/** All that one end of a link knows about the other. The newest `sequence` wins. */
export const peerState = z.object({
  sequence: z.int(),
  joined: z.boolean(),
  muted: z.boolean(),
  cameraOn: z.boolean(),
  speaking: z.boolean(),
  card: z.enum(CALL_CARDS).nullable().catch(null),
  /** How large the sender shows the receiver. */
  wants: z.enum(['none', 'small', 'large']),
});
export type PeerState = z.infer<typeof peerState>;

// Everything is bundled on the first media line, so a candidate's text is all that is needed.
const candidates = z.array(z.string()).max(100);

/** Round 0 opens a link. Each ICE restart is a further round. */
const round = z.int().min(0);

const description = z.object({
  type: z.enum(['offer', 'answer']),
  round,
  sdp: z.string(),
  candidates,
});
export type Description = z.infer<typeof description>;

const step = z.discriminatedUnion('type', [
  description,
  z.object({type: z.literal('candidates'), round, candidates}),
  z.object({type: z.literal('restart')}),
  z.object({type: z.literal('state')}),
]);
export type Step = z.infer<typeof step>;

export const signal = z.object({step, state: peerState});
export type Signal = z.infer<typeof signal>;
