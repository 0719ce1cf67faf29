import {unawaited, type KeyEnvelope} from '@rallykin/core';
import {recordAt} from '../backend/firebase';
import {readOneFresh} from '../backend/freshReads';
import {wasDenied} from '../backend/problems';
import {openEnvelope, type KeyOwner} from '../keys/envelopes';
import type {KeyPairs} from '../keys/KeyPairs';
import {mirror, type MirrorPlace} from '../offline/mirror';

export interface SenderKey {
  envelope: KeyEnvelope;
  key: Uint8Array;
}

type KeyName = Pick<KeyEnvelope, 'senderId' | 'keyId'>;

const nameOf = ({senderId, keyId}: KeyName) => `${senderId}_${keyId}`;

// By keyring, so that they are forgotten with the account.
const byAccount = new WeakMap<KeyPairs, Map<string, SenderKeys>>();

/** The keys under which one conversation's messages are sealed. Each is fetched and opened once. */
export class SenderKeys {
  private readonly opened = new Map<string, SenderKey>();
  private readonly fetching = new Map<string, Promise<SenderKey | null>>();

  static of({keyring}: KeyOwner, teamId: string, conversationId: string) {
    const conversations = byAccount.get(keyring) ?? new Map<string, SenderKeys>();
    const keys = conversations.get(conversationId) ?? new SenderKeys(teamId, conversationId);
    byAccount.set(keyring, conversations.set(conversationId, keys));
    return keys;
  }

  private constructor(
    private readonly teamId: string,
    private readonly conversationId: string,
  ) {}

  get scope() {
    return `conversation ${this.conversationId}` as const;
  }

  recordOf = (name: KeyName) =>
    recordAt<KeyEnvelope>(`conversations/${this.conversationId}/keys/${nameOf(name)}`);

  known = () => [...this.opened.values()];

  remember(senderKey: SenderKey) {
    this.opened.set(nameOf(senderKey.envelope), senderKey);
    return senderKey;
  }

  /** Null if it was not made for this person, or for this phone. */
  async find(owner: KeyOwner, name: KeyName) {
    const id = nameOf(name);
    if (!this.opened.has(id) && !this.fetching.has(id)) {
      this.fetching.set(
        id,
        this.fetch(owner, name).finally(() => this.fetching.delete(id)),
      );
    }
    return this.opened.get(id) ?? this.fetching.get(id)!;
  }

  private async download(name: KeyName, place: MirrorPlace) {
    const found = await readOneFresh(this.recordOf(name)).catch(error =>
      wasDenied(error) ? null : Promise.reject(error),
    );
    const envelope = found?.data();
    if (envelope) {
      unawaited(mirror.write(place, envelope));
    }
    return envelope;
  }

  private async fetch(owner: KeyOwner, name: KeyName) {
    const place: MirrorPlace = [this.teamId, `key-${nameOf(name)}`];
    const envelope = (await mirror.read<KeyEnvelope>(place)) ?? (await this.download(name, place));
    const key =
      envelope && nameOf(envelope) === nameOf(name) && openEnvelope(owner, this.scope, envelope);
    return key ? this.remember({envelope, key}) : null;
  }
}
