import {
  doc,
  onSnapshot,
  query,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
  type WriteBatch,
} from 'firebase/firestore';
import {v4 as uuid} from 'uuid';
import {
  cleanUp,
  findMember,
  hasEntered,
  isPresent,
  PRESENCE_REFRESH_MS,
  unawaited,
  type Participant,
} from '@rallykin/core';
import type {AddressedSignal, Endpoint, SignalChannel, SignalListener} from '../../types/call';
import {backend, recordsAt} from '../backend/firebase';
import {wasDenied} from '../backend/problems';
import {
  liveCallScene,
  newParticipant,
  participantIn,
  participantRecord,
  type CallScene,
} from './callRecords';
import type {Caller} from './Caller';
import {SignalSeal, type StoredSignal} from './SignalSeal';

const MOST_UNOPENED_PER_SENDER = 20;

interface Outcomes {
  onFailure(error: unknown): void;
  /** The same person has entered from another phone. */
  onReplaced(): void;
}

/** One entry into a call: its participant document, and sealed signals under `callSessions`. */
export class FirestoreChannel implements SignalChannel {
  readonly self: Endpoint;
  entered = false;
  /** The server has stored this entry. */
  isConfirmed = false;
  private readonly seal: SignalSeal;
  private readonly unopened = new Map<string, StoredSignal[]>();
  private readonly keysByEndpoint = new Map<string, string>();
  private scene?: CallScene;
  private state: Participant['state'] = 'ready';

  private refresher?: ReturnType<typeof setInterval>;

  constructor(
    private readonly callId: string,
    private readonly teamId: string,
    private readonly me: Caller,
    private readonly outcomes: Outcomes,
  ) {
    this.self = {userId: me.userId, instance: uuid()};
    this.seal = new SignalSeal(callId, this.self, me.keyring, me.publicKey);
  }

  iceSettings = () => this.me.relay.iceSettings();

  listen(listener: SignalListener) {
    const stopSignals = onSnapshot(
      query(
        this.signals(),
        where('to', '==', this.self.userId),
        where('toInstance', '==', this.self.instance),
      ),
      snapshot => {
        for (const arrival of snapshot.docChanges().filter(({type}) => type === 'added')) {
          const signal = arrival.doc.data();
          this.unopened.set(signal.from, [...(this.unopened.get(signal.from) ?? []), signal]);
        }
        this.deliver(listener);
      },
      this.outcomes.onFailure,
    );
    const review = () => {
      if (this.scene) {
        listener.onPeers(this.peers());
        this.deliver(listener);
      }
    };
    const stopPins = this.me.pins.subscribe(review);
    const stopScene = liveCallScene(this.callId, this.teamId).follow(scene => {
      this.scene = scene;
      review();
      this.followOwnRow(participantIn(scene, this.self.userId));
    }, this.outcomes.onFailure);
    return () => cleanUp(stopSignals, stopScene, stopPins, () => clearInterval(this.refresher));
  }

  enter(offers: AddressedSignal[]) {
    const batch = writeBatch(backend().db).set(this.ownRecord(), {
      ...newParticipant(this.self.userId, this.self.instance, this.state),
      offeredTo: offers.map(({to}) => to.instance),
      joinedAt: this.firstJoinedAt(),
      ...this.stampIfFirstJoin(),
    });
    offers.forEach(offer => this.addSignal(batch, offer));
    this.entered = true;
    this.refresher = setInterval(() => this.report(this.state), PRESENCE_REFRESH_MS);
    // A batch that is resent after a lost reply is refused though it was stored. So only the stored
    // row says that we are in, and only the call's own record that it has ended.
    batch.commit().catch(error => wasDenied(error) || this.outcomes.onFailure(error));
  }

  async send(signal: AddressedSignal) {
    const batch = writeBatch(backend().db);
    this.addSignal(batch, signal);
    await batch.commit();
  }

  report(state: Participant['state']) {
    this.state = state;
    if (this.entered) {
      const fields = {state, instance: this.self.instance, seenAt: serverTimestamp()};
      unawaited(updateDoc(this.ownRecord(), {...fields, ...this.stampIfFirstJoin()}));
    }
  }

  private followOwnRow(row?: Participant) {
    if (row?.instance === this.self.instance) {
      // Until the server has stamped it, the row is only this phone's hope.
      this.isConfirmed ||= row.enteredAt !== null;
    } else if (row && this.isConfirmed) {
      this.outcomes.onReplaced();
    }
  }

  private firstJoinedAt() {
    return (this.scene && participantIn(this.scene, this.self.userId)?.joinedAt) ?? null;
  }

  private stampIfFirstJoin() {
    return this.state === 'joined' && !this.firstJoinedAt() && {joinedAt: serverTimestamp()};
  }

  private peers() {
    const {scene, me} = this;
    return (scene?.participants ?? []).flatMap(person => {
      const {userId, instance} = person;
      const member = scene!.session.memberIds.includes(userId) && findMember(scene!.roster, userId);
      if (!member || userId === me.userId || !hasEntered(person)) {
        return [];
      }
      // An entry belongs to the key that it began with, so a phone that was replaced is cut off.
      const key = this.keyOf(person) ?? member.publicKey;
      this.keysByEndpoint.set(`${userId} ${instance}`, key);
      if (key !== member.publicKey || me.pins.trustIn(member) === 'blocked') {
        return [];
      }
      const fresh = isPresent(person, me.relay.serverNow());
      return [
        {userId, instance, fresh, offeredToUs: person.offeredTo.includes(this.self.instance)},
      ];
    });
  }

  private deliver(listener: SignalListener) {
    for (const peer of this.peers()) {
      const waiting = this.unopened.get(peer.userId) ?? [];
      const {bodies, unopened} = this.seal.open(waiting, peer, this.keyOf(peer)!);
      this.unopened.set(peer.userId, unopened.slice(-MOST_UNOPENED_PER_SENDER));
      bodies.forEach(body => listener.onSignal(peer, body));
    }
  }

  private addSignal(batch: WriteBatch, signal: AddressedSignal) {
    const {id, stored} = this.seal.seal(signal, this.keyOf(signal.to)!);
    batch.set(doc(this.signals(), id), stored);
  }

  private keyOf = ({userId, instance}: Endpoint) =>
    this.keysByEndpoint.get(`${userId} ${instance}`);
  private ownRecord = () => participantRecord(this.callId, this.self.userId);
  private signals = () => recordsAt<StoredSignal>(`callSessions/${this.callId}/signals`);
}
