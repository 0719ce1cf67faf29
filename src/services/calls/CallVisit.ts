import {v4 as uuid} from 'uuid';
import {cleanUp, Store, takingTurns, unawaited, type Stop} from '@rallykin/core';
import type {CallAdapter, CallTransport} from '../../types/call';
import {askServer} from '../backend/askServer';
import {network, requireNetwork} from '../backend/network';
import {PATIENCE_MS, PlainProblem, sentenceFor, UNREACHABLE, wasDenied} from '../backend/problems';
import {CallHardware} from './CallHardware';
import {liveCallScene, turnDown, warmWriteStream, type CallScene} from './callRecords';
import {CallRoom} from './CallRoom';
import type {Caller, CallTarget} from './Caller';
import {FirestoreChannel} from './FirestoreChannel';

interface Progress {
  callId: string | null;
  joined: boolean;
  /** Why joining failed, until Retry. */
  problem: string | null;
  outcome: 'left' | 'ended' | 'movedToAnotherPhone' | null;
}

// So that one call's late goodbye cannot end the next.
const inTurn = takingTurns();

/** One person's stay in one call, from pressing Call or Answer to leaving. */
export class CallVisit extends Store<Progress> {
  readonly transport: CallTransport;
  readonly hardware: CallHardware;
  readonly room: CallRoom;
  joinedAt = 0;
  private readonly stops: Stop[];
  private channel?: FirestoreChannel;
  /** Undoes the current try at connecting. */
  private attempt?: Stop[];

  /** `liveCallId` is the call being answered. Without one, the server starts or finds the call. */
  constructor(
    readonly target: CallTarget,
    liveCallId: string | null,
    private readonly me: Caller,
    adapter: CallAdapter,
  ) {
    super({callId: liveCallId, joined: false, problem: null, outcome: null});
    this.transport = adapter.createTransport(this.openChannel);
    this.hardware = new CallHardware(this.transport, 'call');
    this.room = new CallRoom(me, this.transport);

    // "Ringing" turns into "no answer" with nothing but time.
    const clock = setInterval(this.room.review, 1000);
    let {moves} = network.get();
    this.stops = [
      () => clearInterval(clock),
      this.transport.media.subscribe(this.room.review),
      me.pins.subscribe(this.room.review),
      network.subscribe(() => {
        if (network.get().moves !== moves) {
          moves = network.get().moves;
          this.transport.networkChanged();
        }
      }),
    ];

    if (liveCallId || !network.get().online) {
      this.connect(liveCallId);
    } else {
      this.startOnceDevicesAreReady();
    }
  }

  join = () => {
    const {callId} = this.get();
    if (callId && this.channel) {
      this.transport.join(callId).catch(this.fail);
      this.channel.report('joined');
    }
    this.joinedAt = Date.now();
    this.update({joined: true});
  };

  /** Enters afresh: after a failure, or to mend links that will not come back. */
  retry = () => this.connect(this.get().callId);

  leave = () => this.finish('left');

  /** It is over through no choice of this person's. */
  end = () => this.finish('ended');

  // Nobody is rung while the caller is still in the permission screens.
  private startOnceDevicesAreReady() {
    const {access} = this.hardware;
    const stop = access.subscribe(() => {
      if (access.get().step === 'ready') {
        stop();
        this.connect(null);
      }
    });
    this.stops.push(stop);
  }

  private async connect(knownCallId: string | null) {
    this.dropAttempt();
    const attempt: Stop[] = (this.attempt = []);
    this.update({problem: null});
    try {
      requireNetwork();
      const callId = knownCallId ?? (await this.startCall());
      if (this.attempt !== attempt) {
        return;
      }
      this.update({callId});
      const patience = setTimeout(
        () => this.channel?.isConfirmed || this.fail(new PlainProblem(UNREACHABLE)),
        PATIENCE_MS,
      );
      attempt.push(
        () => clearTimeout(patience),
        liveCallScene(callId, this.target.teamId).follow(this.followScene, this.fail),
      );
      // What was already known of the call may have ended this attempt on the spot.
      if (this.attempt !== attempt) {
        cleanUp(...attempt);
        return;
      }
      await (this.get().joined ? this.transport.join(callId) : this.transport.prepare(callId));
    } catch (error) {
      if (this.attempt === attempt) {
        this.fail(error);
      }
    }
  }

  private async startCall() {
    warmWriteStream(this.me.userId);
    unawaited(this.me.relay.iceSettings());
    return inTurn(async () => {
      const {callId} = await askServer('startCall', {conversationId: this.target.conversationId});
      if (this.get().outcome) {
        // They hung up while the server was starting it.
        await askServer('leaveCall', {callId, instance: uuid()});
      }
      return callId;
    });
  }

  private openChannel = (callId: string) => {
    const channel: FirestoreChannel = new FirestoreChannel(callId, this.target.teamId, this.me, {
      onFailure: error => this.channel === channel && this.fail(error),
      onReplaced: () => this.channel === channel && this.finish('movedToAnotherPhone'),
    });
    channel.report(this.get().joined ? 'joined' : 'ready');
    this.channel = channel;
    return channel;
  };

  private followScene = (scene: CallScene) => {
    unawaited(this.me.pins.pinNewcomers(scene.roster.members));
    this.room.show(scene);
    // The other person was removed, or hung up with no network to tell the server.
    const {kind, memberIds} = scene.session;
    const otherHasLeft = scene.participants.some(
      ({userId, state}) => userId !== this.me.userId && state === 'left',
    );
    if (memberIds.length < 2 || (kind === 'direct' && otherHasLeft)) {
      this.end();
    }
  };

  private fail = (error: unknown) => {
    // The rules shut everyone out of a call that has ended.
    if (wasDenied(error)) {
      this.end();
    } else {
      this.dropAttempt();
      this.update({problem: sentenceFor(error)});
    }
  };

  private dropAttempt() {
    const stops = this.attempt ?? [];
    this.attempt = undefined;

    cleanUp(() => this.transport.disconnect(), ...stops);
  }

  private finish(outcome: NonNullable<Progress['outcome']>) {
    if (!this.get().outcome) {
      cleanUp(
        ...this.stops,
        () => this.dropAttempt(),
        () => this.hardware.release(),
        () => outcome !== 'movedToAnotherPhone' && this.sayGoodbye(),
      );
      this.update({outcome});
    }
  }

  private sayGoodbye() {
    const {callId, joined} = this.get();
    if (!callId) {
      return;
    }
    if (this.channel?.entered) {
      this.channel.report(joined ? 'left' : 'declined');
    } else {
      turnDown(callId, this.me.userId, 'declined');
    }
    const instance = this.channel?.self.instance ?? uuid();
    unawaited(inTurn(() => askServer('leaveCall', {callId, instance})));
  }
}
