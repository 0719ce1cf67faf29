import {z} from 'zod';
import {version, type Sealed} from '@rallykin/core';
import type {AddressedSignal, Endpoint} from '../../types/call';
import type {KeyPairs} from '../keys/KeyPairs';

export interface StoredSignal extends Sealed {
  v: 1;
  from: string;
  to: string;
  toInstance: string;
}

const endpoint = z.object({userId: z.string(), instance: z.string()});

const envelope = z.object({
  purpose: z.literal('call signal'),
  v: version,
  callId: z.string(),
  from: endpoint,
  to: endpoint,
  counter: z.int(),
  body: z.unknown(),
});

const isSame = (one: Endpoint, other: Endpoint) =>
  one.userId === other.userId && one.instance === other.instance;

/** Seals one endpoint's signals, and opens those addressed to it. */
export class SignalSeal {
  private sent = 0;
  private readonly newestByInstance = new Map<string, number>();

  constructor(
    private readonly callId: string,
    private readonly self: Endpoint,
    private readonly keyring: KeyPairs,
    private readonly ourKey: string,
  ) {}

  seal({to, body}: AddressedSignal, theirKey: string) {
    this.sent += 1;
    const content: z.infer<typeof envelope> = {
      purpose: 'call signal',
      v: 1,
      callId: this.callId,
      from: this.self,
      to: {userId: to.userId, instance: to.instance},
      counter: this.sent,
      body,
    };
    const stored: StoredSignal = {
      v: 1,
      from: this.self.userId,
      to: to.userId,
      toInstance: to.instance,
      ...this.keyring.seal(content, {ours: this.ourKey, theirs: theirKey}),
    };
    return {id: `${this.self.userId}_${this.self.instance}_${this.sent}`, stored};
  }

  /**
   * The bodies that this peer sealed for us, in order and without replays. The rest are handed
   * back: a signal can arrive before the news of its sender's entry or new key.
   */
  open(signals: StoredSignal[], peer: Endpoint, theirKey: string) {
    const unopened: StoredSignal[] = [];
    const envelopes = signals.flatMap(signal => {
      const content = this.keyring.unseal(signal, {ours: this.ourKey, theirs: theirKey});
      const {data} = envelope.safeParse(content);
      if (data?.callId === this.callId && isSame(data.from, peer) && isSame(data.to, this.self)) {
        return [data];
      }
      unopened.push(signal);
      return [];
    });

    const bodies: unknown[] = [];
    const sender = `${peer.userId} ${peer.instance}`;
    for (const {counter, body} of envelopes.sort((a, b) => a.counter - b.counter)) {
      if (counter > (this.newestByInstance.get(sender) ?? 0)) {
        this.newestByInstance.set(sender, counter);
        bodies.push(body);
      }
    }
    return {bodies, unopened};
  }
}
