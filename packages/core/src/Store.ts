export type Stop = () => void;

export interface Readable<T> {
  get(): T;
  subscribe(listener: () => void): Stop;
}

/** A value that can be watched, in the shape that React's useSyncExternalStore takes. */
export class Store<T extends object> implements Readable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  get = () => this.value;

  subscribe = (listener: () => void): Stop => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  update(changes: Partial<T>) {
    const fields = Object.keys(changes) as (keyof T)[];
    if (fields.some(field => changes[field] !== this.value[field])) {
      this.value = {...this.value, ...changes};
      // One listener may stop another, which must then hear nothing more.
      [...this.listeners].forEach(listener => this.listeners.has(listener) && listener());
    }
  }
}
