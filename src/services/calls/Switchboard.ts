import {
  awaitsStarter,
  cleanUp,
  inSeatOrder,
  isPresent,
  isRinging,
  Store,
  teamTitle,
  unawaited,
  type CallSession,
  type Stop,
  type TeamMember,
} from '@rallykin/core';
import type {CallAdapter} from '../../types/call';
import {askServer} from '../backend/askServer';
import {
  liveCallScene,
  liveCallSessions,
  participantIn,
  turnDown,
  warmWriteStream,
  type CallScene,
} from './callRecords';
import type {Caller, CallTarget} from './Caller';
import {CallVisit} from './CallVisit';
import {ring} from './ringer';

const LISTEN_AGAIN_MS = 5000;

/** A live call with somebody else in it. */
export interface OpenCall extends CallTarget {
  callId: string;
  kind: CallSession['kind'];
  teamTitle: string;
  caller: TeamMember;
  present: TeamMember[];
  rings: boolean;
}

interface Lines {
  openCalls: OpenCall[];
  incoming: OpenCall | null;
  visit: CallVisit | null;
}

interface Watch {
  stop?: Stop;
  scene?: CallScene;
  /** Answered or turned down on this phone. */
  dealtWith?: boolean;
  askedToEnd?: boolean;
}

/** Watches a person's live calls, rings for them, and holds the one that they are in. */
export class Switchboard extends Store<Lines> {
  private readonly watches = new Map<string, Watch>();
  private clockIsSet = false;
  private clock?: ReturnType<typeof setTimeout>;
  private bell?: {callId: string; stop: Stop};

  constructor(
    private readonly me: Caller,
    private readonly adapter: CallAdapter,
  ) {
    super({openCalls: [], incoming: null, visit: null});
  }

  start(): Stop {
    const sessions = liveCallSessions(this.me.userId);
    let retry: ReturnType<typeof setTimeout> | undefined;
    const stop = sessions.follow(this.watch, () => {
      retry = setTimeout(sessions.retry, LISTEN_AGAIN_MS);
    });
    return () =>
      cleanUp(
        stop,
        () => clearTimeout(retry),
        () => this.watch([]),
        () => this.get().visit?.leave(),
      );
  }

  call(target: CallTarget) {
    const {openCalls, visit: current} = this.get();
    if (current) {
      return;
    }
    const live = openCalls.find(({conversationId}) => conversationId === target.conversationId);
    // The ringtone has to let go of the phone's audio before the call takes it.
    this.ringFor(null);
    const visit = new CallVisit(target, live?.callId ?? null, this.me, this.adapter);
    const stop = visit.subscribe(() => {
      if (visit.get().outcome) {
        stop();
        this.update({visit: null});
      }
    });
    this.update({visit: visit.get().outcome ? null : visit, incoming: null});
    this.review();
  }

  decline({callId}: OpenCall, reason: 'declined' | 'busy' = 'declined') {
    this.markDealtWith(callId);
    turnDown(callId, this.me.userId, reason);
    this.review();
  }

  private markDealtWith(callId: string) {
    Object.assign(this.watches.get(callId) ?? {}, {dealtWith: true});
  }

  private watch = (sessions: CallSession[]) => {
    for (const [callId, {stop}] of this.watches) {
      if (!sessions.some(({id}) => id === callId)) {
        stop?.();
        this.watches.delete(callId);
        const {visit} = this.get();
        if (visit?.get().callId === callId) {
          visit.end();
        }
      }
    }
    for (const {id, teamId} of sessions.filter(session => !this.watches.has(session.id))) {
      const watch: Watch = {};
      const see = (scene?: CallScene) => {
        watch.scene = scene;
        this.review();
      };
      this.watches.set(id, watch);
      watch.stop = liveCallScene(id, teamId).follow(see, () => see());
      this.setClock();
    }
    this.review();
  };

  // For every call, because the phone's clock may have been changed since the last.
  private async setClock() {
    await this.me.relay.renew().catch(() => {});
    this.clockIsSet = true;
    this.review();
  }

  private review = () => {
    clearTimeout(this.clock);
    if (this.watches.size > 0) {
      this.clock = setTimeout(this.review, 1000);
    }
    const watches = this.clockIsSet ? [...this.watches.values()] : [];
    const found = watches.flatMap(watch => this.describe(watch) ?? []);
    if (JSON.stringify(found) !== JSON.stringify(this.get().openCalls)) {
      this.update({openCalls: found});
    }

    const {openCalls, visit} = this.get();
    const ringing = openCalls.find(({rings}) => rings) ?? null;
    if (!visit) {
      this.ringFor(ringing);
      this.update({incoming: ringing});
    } else if (ringing && visit.get().problem && ringing.callId !== visit.get().callId) {
      // A failed join that nobody has closed is no reason to miss the next call.
      visit.leave();
      this.review();
    } else if (ringing?.conversationId === visit.target.conversationId) {
      this.markDealtWith(ringing.callId);
    } else if (ringing) {
      this.decline(ringing, 'busy');
    }
  };

  private describe(watch: Watch): OpenCall | undefined {
    if (!watch.scene) {
      return;
    }
    const {session, participants, roster} = watch.scene;
    const {userId: ownId, relay} = this.me;
    const now = relay.serverNow();
    const present = inSeatOrder(roster.members).filter(
      ({userId}) =>
        userId !== ownId && participants.some(one => one.userId === userId && isPresent(one, now)),
    );
    const caller = present.find(({userId}) => userId === session.startedBy) ?? present[0];
    if (!caller) {
      this.endIfAbandoned(watch, watch.scene, now);
      return;
    }
    return {
      callId: session.id,
      teamId: session.teamId,
      conversationId: session.conversationId,
      kind: session.kind,
      title: session.kind === 'group' ? teamTitle(roster.team) : caller.displayName,
      teamTitle: teamTitle(roster.team),
      caller,
      present,
      rings: isRinging(session, now) && !watch.dealtWith && !participantIn(watch.scene, ownId),
    };
  }

  // When every app in a call is killed, the first teammate to notice has it ended.
  private endIfAbandoned(watch: Watch, {session, participants}: CallScene, now: number) {
    // A little late, so that the server agrees.
    const then = now - 5000;
    const inUse =
      this.get().visit?.target.conversationId === session.conversationId ||
      participants.some(one => isPresent(one, then)) ||
      awaitsStarter(session, participants, then);
    if (!inUse && !watch.askedToEnd) {
      watch.askedToEnd = true;
      unawaited(askServer('leaveCall', {callId: session.id, instance: null}));
    }
  }

  private ringFor(call: OpenCall | null) {
    if (call?.callId === this.bell?.callId) {
      return;
    }
    this.bell?.stop();
    this.bell = call ? {callId: call.callId, stop: ring()} : undefined;
    if (call) {
      warmWriteStream(this.me.userId);
      const ours = this.me.publicKey;
      call.present.forEach(({publicKey}) => this.me.keyring.sharedKey({ours, theirs: publicKey}));
    }
  }
}
