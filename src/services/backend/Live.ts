import {Store, type Readable, type Stop} from '@rallykin/core';

export interface LiveState<T> {
  /** Undefined until the first answer. */
  value: T | undefined;
  error: unknown;
}

export type Listen<T> = (emit: (value: T) => void, fail: (error: unknown) => void) => Stop;

const byKey = new Map<string, Live<any>>();

/** Server data that is listened to only while somebody watches it. */
export class Live<T> implements Readable<LiveState<T>> {
  private readonly state = new Store<LiveState<T>>({value: undefined, error: null});
  private watchers = 0;
  private stopListening?: Stop;

  /** Everyone who asks for one key shares one listener. */
  static shared<T>(key: string, listen: Listen<T>): Live<T> {
    if (!byKey.has(key)) {
      byKey.set(key, new Live(key, listen));
    }
    return byKey.get(key)!;
  }

  /** Has one answer, until it is retried. */
  static fetched<T>(key: string, fetch: () => Promise<T>) {
    return Live.shared<T>(key, (emit, fail) => {
      let isCurrent = true;
      fetch().then(
        value => isCurrent && emit(value),
        error => isCurrent && fail(error),
      );
      return () => (isCurrent = false);
    });
  }

  /** Has a value once all of its parts have one. */
  static joined<T extends object>(key: string, parts: () => {[Name in keyof T]: Live<T[Name]>}) {
    return Live.shared<T>(key, (emit, fail) => {
      const named = Object.entries<Live<any>>(parts());
      const review = () => {
        const error = named.map(([, part]) => part.get().error).find(Boolean);
        const values = named.map(([name, part]) => [name, part.get().value]);
        if (error) {
          fail(error);
        } else if (values.every(([, value]) => value !== undefined)) {
          emit(Object.fromEntries(values));
        }
      };
      const stops = named.map(([, part]) => part.subscribe(review));
      review();
      return () => stops.forEach(stop => stop());
    });
  }

  private constructor(
    private readonly key: string,
    private readonly listen: Listen<T>,
  ) {}

  get = () => this.state.get();

  subscribe = (listener: () => void): Stop => {
    this.watchers += 1;
    if (this.watchers === 1 || this.get().error) {
      byKey.set(this.key, this);
      this.retry();
    }
    const unsubscribe = this.state.subscribe(listener);
    return () => {
      unsubscribe();
      this.watchers -= 1;
      if (this.watchers === 0) {
        this.stop();
        byKey.delete(this.key);
      }
    };
  };

  /** For services: reports what is known now, and then each change. */
  follow(onValue: (value: T) => void, onError: (error: unknown) => void): Stop {
    const report = () => {
      const {value, error} = this.get();
      if (error) {
        onError(error);
      } else if (value !== undefined) {
        onValue(value);
      }
    };
    const stop = this.subscribe(report);
    report();
    return stop;
  }

  retry = () => {
    this.stop();
    this.state.update({error: null});
    this.stopListening = this.listen(
      value => this.state.update({value, error: null}),
      error => this.state.update({value: undefined, error}),
    );
  };

  /** Asks again, unless the first answer is still on its way. */
  refresh() {
    const {value, error} = this.get();
    if (value !== undefined || error) {
      this.retry();
    }
  }

  private stop() {
    this.stopListening?.();
    this.stopListening = undefined;
  }
}
