import {cleanUp, takingTurns, type IceSettings, type Stop} from '@rallykin/core';
import type {Endpoint, PeerPresence} from '../../../src/types/call';
import {PeerLink, type LinkOwner} from './PeerLink';
import {signal} from './protocol';

const TICK_MS = 250;

/** One entry into a call: a link to each other person, and who offers to whom. */
export class Mesh {
  private readonly linksByUser = new Map<string, PeerLink>();
  private readonly stops: Stop[] = [];
  private peers: PeerPresence[] = [];
  private readonly queue = takingTurns();
  private ice?: IceSettings;
  private closed = false;

  constructor(private readonly owner: LinkOwner) {}

  get links() {
    return [...this.linksByUser.values()];
  }

  /** Resolves once this phone's offers are on their way. */
  open() {
    let lastTick = Date.now();
    const ticker = setInterval(() => {
      // Time that this phone spent frozen says nothing about the others.
      const ms = Math.min(Math.max(Date.now() - lastTick, 0), 2 * TICK_MS);
      lastTick = Date.now();
      this.links.forEach(link => link.pass(ms, this.presenceOf(link.peer)?.fresh ?? false));
    }, TICK_MS);
    this.stops.push(() => clearInterval(ticker));

    return new Promise<void>((resolve, reject) => {
      let isEntering = true;
      const stopListening = this.owner.channel.listen({
        onPeers: peers => {
          this.keepOnly(peers);
          if (isEntering) {
            this.inTurn(() => this.enter()).then(resolve, reject);
          } else {
            this.inTurn(() => this.offerToMissed());
          }
          isEntering = false;
        },
        onSignal: (from, body) => this.inTurn(() => this.receive(from, body)),
      });
      this.stops.push(stopListening, resolve);
    });
  }

  close() {
    this.closed = true;
    cleanUp(...this.links.map(link => () => this.unlink(link)), ...this.stops);
  }

  // Not queued: someone who was removed loses their media at once, whatever else is waiting.
  private keepOnly(peers: PeerPresence[]) {
    this.peers = peers;
    this.links.filter(link => !this.presenceOf(link.peer)).forEach(link => this.unlink(link));
    this.owner.onChange();
  }

  /** The newcomer offers to everyone who is already there. */
  private async enter() {
    const offers = await this.makeOffers(this.peers.filter(({fresh}) => fresh));
    if (!this.closed) {
      this.owner.channel.enter(offers.map(({link, offer}) => link.address(offer)));
      offers.forEach(({link}) => link.negotiation.offerHasGone());
    }
  }

  /** Two who entered at the same moment did not see each other. The lower id offers. */
  private async offerToMissed() {
    const ownId = this.owner.channel.self.userId;
    const missed = this.peers.filter(
      ({userId, fresh, offeredToUs}) =>
        fresh && !offeredToUs && ownId < userId && !this.linksByUser.has(userId),
    );
    for (const {link, offer} of await this.makeOffers(missed)) {
      this.owner.channel.send(link.address(offer)).catch(() => {});
      link.negotiation.offerHasGone();
    }
  }

  private async makeOffers(peers: Endpoint[]) {
    const links = peers.map(peer => this.link(peer));
    const offers = await Promise.allSettled(links.map(link => link.negotiation.firstOffer()));
    return links.flatMap((link, index) => {
      const made = offers[index]!;
      if (!this.links.includes(link)) {
        return [];
      }
      if (made.status === 'rejected') {
        throw made.reason;
      }
      return [{link, offer: made.value}];
    });
  }

  private receive(from: Endpoint, body: unknown) {
    const {data} = signal.safeParse(body);
    if (!data || !this.presenceOf(from)) {
      return;
    }
    let link = this.linksByUser.get(from.userId);
    if (data.step.type === 'offer' && data.step.round === 0) {
      if (link?.leads && !link.negotiation.hasAgreed) {
        return;
      }
      link = this.link(from);
    } else if (data.step.type === 'offer') {
      link?.negotiation.adoptIce(this.ice!);
    }
    link?.receive(data);
  }

  private link({userId, instance}: Endpoint) {
    const earlier = this.linksByUser.get(userId);
    if (earlier) {
      this.unlink(earlier);
    }
    const link = new PeerLink({userId, instance}, this.ice!, this.owner);
    this.linksByUser.set(userId, link);
    return link;
  }

  private unlink(link: PeerLink) {
    this.linksByUser.delete(link.peer.userId);
    link.close();
  }

  private presenceOf({userId, instance}: Endpoint) {
    return this.peers.find(peer => peer.userId === userId && peer.instance === instance);
  }

  /** Keeps events in order while each waits for relay credentials that are still good. */
  private inTurn(work: () => void | Promise<void>) {
    return this.queue(async () => {
      this.ice = await this.owner.channel
        .iceSettings()
        .catch(error => this.ice ?? Promise.reject(error));
      if (!this.closed) {
        await work();
      }
    });
  }
}
