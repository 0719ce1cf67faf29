import {Store, takingTurns, unawaited, type Attachment, type Stop} from '@rallykin/core';
import {Refusal, sentenceFor} from '../backend/problems';
import type {Watcher} from '../files/FileVault';

/** A write that the server has not confirmed yet. */
export interface Job<Content = unknown> {
  v: 1;
  /** The record's final id. A second job with it is an edit, and takes the first one's place. */
  id: string;
  kind: 'log' | 'entry' | 'exercise' | 'message' | 'tidying';
  /** Jobs in one lane are sent one at a time, oldest first. */
  lane: string;
  position: number;
  content: Content;
  /** To upload first. */
  files: Attachment[];
  /** Taken off the record by this edit. They are deleted afterwards, unless still in use. */
  dropped: Attachment[];
  /** Why the server said no. The job then waits for its author, and holds up nothing. */
  refusal: string | null;
}

export interface Unsent<Content = unknown> extends Job<Content> {
  /** Why the last try failed. It will be tried again by itself. */
  problem?: string;
  /** Of the upload, from 0 to 1. */
  progress?: number;
}

/** Resolves once the server has the record. It may be given the same job more than once. */
export type Courier = (job: Job<any>, watcher: Required<Watcher>) => Promise<void>;

interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const RETRY_MS = 15_000;

/** One account's unsent writes. Each is on the disk before it shows, and until it is confirmed. */
export class Outbox extends Store<{jobs: Unsent[]}> {
  private readonly inTurn = takingTurns();
  /** By lane. */
  private readonly tries = new Map<string, {position: number; aborted: boolean}>();
  private courier?: Courier;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastPosition: number;

  static async open(userId: string, storage: Storage) {
    const prefix = `rallykin/v1/outbox/${userId}/`;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const jobs: Job[] = Object.values(await storage.getMany(keys)).map(json => JSON.parse(json!));
    return new Outbox(
      prefix,
      storage,
      jobs.filter(Boolean).sort((a, b) => a.position - b.position),
    );
  }

  private constructor(
    private readonly prefix: string,
    private readonly storage: Storage,
    jobs: Job[],
  ) {
    super({jobs});
    this.lastPosition = Math.max(0, ...jobs.map(({position}) => position));
  }

  put({
    id,
    kind,
    content,
    lane = id,
    files = [],
    dropped = [],
  }: Pick<Job, 'id' | 'kind' | 'content'> & Partial<Job>) {
    return this.inTurn(async () => {
      const replaced = this.get().jobs.find(other => other.id === id);
      const abandoned = replaced?.files.filter(old => !files.some(file => file.id === old.id));
      const job: Job = {
        v: 1,
        id,
        kind,
        lane,
        position: ++this.lastPosition,
        content,
        files,
        dropped: [...(replaced?.dropped ?? []), ...(abandoned ?? []), ...dropped],
        refusal: null,
      };
      await this.save(job);
      this.setJobs([...this.get().jobs.filter(other => other.id !== id), job]);
    });
  }

  discard = (job: Job) => this.inTurn(() => this.remove(job));

  /** One job, even if refused, or else all whose last try failed. */
  retry = (only?: Job) =>
    this.setJobs(
      this.get().jobs.map(job =>
        (only ? job.id === only.id : job.problem)
          ? {...job, refusal: null, problem: undefined}
          : job,
      ),
    );

  /** Stop it before the account changes: what comes back after that is not about these jobs. */
  deliverWith(courier: Courier): Stop {
    this.courier = courier;
    this.retry();
    return () => {
      this.courier = undefined;
      clearTimeout(this.retryTimer);
      this.tries.forEach(attempt => (attempt.aborted = true));
      this.tries.clear();
    };
  }

  private setJobs(jobs: Unsent[]) {
    this.update({jobs});
    for (const [lane, attempt] of this.tries) {
      if (!this.holds(attempt)) {
        attempt.aborted = true;
        this.tries.delete(lane);
      }
    }
    const lanesMet = new Set(this.tries.keys());
    for (const job of jobs.filter(({refusal}) => !refusal)) {
      if (this.courier && !job.problem && !lanesMet.has(job.lane)) {
        unawaited(this.send(job, this.courier));
      }
      lanesMet.add(job.lane);
    }
  }

  private async send(job: Job, courier: Courier) {
    const signal = {position: job.position, aborted: false};
    this.tries.set(job.lane, signal);
    try {
      await courier(job, {signal, onProgress: progress => this.mark(job, {progress})});
      await this.inTurn(async () => signal.aborted || this.remove(job));
    } catch (error) {
      await this.inTurn(async () => signal.aborted || this.setBack(job, error));
    }
  }

  private async setBack(job: Job, error: unknown) {
    const refusal = error instanceof Refusal ? error.message : null;
    if (refusal) {
      // If this is not stored, the job is simply refused again at the next start.
      await this.save({...job, refusal}).catch(() => {});
    } else {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.retry(), RETRY_MS);
    }
    this.tries.delete(job.lane);
    this.mark(job, refusal ? {refusal} : {problem: sentenceFor(error)});
  }

  private mark({position}: Job, news: Partial<Unsent>) {
    this.setJobs(this.get().jobs.map(job => (job.position === position ? {...job, ...news} : job)));
  }

  private holds({position}: {position: number}) {
    return this.get().jobs.some(job => job.position === position);
  }

  private async remove(job: Job) {
    if (this.holds(job)) {
      await this.storage.removeItem(this.prefix + job.id);
      this.setJobs(this.get().jobs.filter(({id}) => id !== job.id));
    }
  }

  private save(job: Unsent) {
    const lasting = {...job, problem: undefined, progress: undefined};
    return this.storage.setItem(this.prefix + job.id, JSON.stringify(lasting));
  }
}
