import {Store} from '@rallykin/core';
import type {CallTransport} from '../../types/call';
import {
  describePeople,
  isHere,
  seatPeople,
  videoSizes,
  type CallPerson,
  type Seating,
} from './callPeople';
import type {CallScene} from './callRecords';
import type {Caller} from './Caller';

interface Room {
  people: CallPerson[];
  seating: Seating;
}

/** Who is in the call and who is on screen. It asks the transport for just those videos. */
export class CallRoom extends Store<Room> {
  private scene?: CallScene;
  private readonly arrivals: string[] = [];
  private page = 0;

  constructor(
    private readonly me: Caller,
    private readonly transport: CallTransport,
  ) {
    super({people: [], seating: {small: [], offScreen: []}});
  }

  show(scene: CallScene) {
    this.scene = scene;
    this.review();
  }

  turnPage = () => {
    this.page += 1;
    this.review();
  };

  /** Swaps a small tile with the large one. */
  enlarge = (userId: string) => {
    const largeId = this.get().seating.large?.member.userId ?? userId;
    const [from, to] = [this.arrivals.indexOf(userId), this.arrivals.indexOf(largeId)];
    this.arrivals[from] = largeId;
    this.arrivals[to] = userId;
    this.review();
  };

  review = () => {
    if (!this.scene) {
      return;
    }
    const people = describePeople(this.scene, this.transport.media.get().peers, {
      ownId: this.me.userId,
      now: this.me.relay.serverNow(),
      isBlocked: member => this.me.pins.trustIn(member) === 'blocked',
    });
    const hereIds = people.filter(isHere).map(({member}) => member.userId);
    this.arrivals.push(...hereIds.filter(id => !this.arrivals.includes(id)));
    const room = {people, seating: seatPeople(people, this.arrivals, this.page)};
    if (JSON.stringify(room) !== JSON.stringify(this.get())) {
      this.update(room);
      this.transport.wantVideos(videoSizes(room.seating));
    }
  };
}
