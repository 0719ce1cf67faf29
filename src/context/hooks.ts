import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {Store, type Readable} from '@rallykin/core';
import type {Live, LiveState} from '../services/backend/Live';
import {network} from '../services/backend/network';
import {sentenceFor} from '../services/backend/problems';

export const useStore = <T>(store: Readable<T>) => useSyncExternalStore(store.subscribe, store.get);

/** Draws its changes in the background, so that they never hold up a call's negotiation. */
export function useUnhurried<T>(store: Readable<T>) {
  const [value, setValue] = useState(store.get);
  useEffect(() => {
    const catchUp = () => startTransition(() => setValue(store.get()));
    catchUp();
    return store.subscribe(catchUp);
  }, [store]);
  return value;
}

/** Draws again only when this one field changes. */
export const useStoreField = <T, Field extends keyof T>(store: Readable<T>, field: Field) =>
  useSyncExternalStore(store.subscribe, () => store.get()[field]);

export const useOnline = () => useStoreField(network, 'online');

export interface Loadable<T> extends LiveState<T> {
  retry(): void;
}

const waiting = new Store<LiveState<never>>({value: undefined, error: null});

/** Pass null while what to watch is not yet known. */
export function useLive<T>(live: Live<T> | null): Loadable<T> {
  const state = useStore<LiveState<T>>(live ?? waiting);
  return {...state, retry: () => live?.retry()};
}

/** Keeps the last value on screen while a longer page, or the next day's, loads. */
export function useLastValue<T>({value, error}: LiveState<T>) {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) {
    setLast(value);
  }
  return error ? undefined : (value ?? last);
}

/** Runs one piece of work at a time, and turns its failure into a sentence. */
export function useAction<Inputs extends unknown[]>(work: (...inputs: Inputs) => Promise<unknown>) {
  const [{busy, error}, setProgress] = useState<{busy: boolean; error?: unknown}>({busy: false});
  const running = useRef(false);
  const run = async (...inputs: Inputs) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setProgress({busy: true});
    try {
      await work(...inputs);
      setProgress({busy: false});
    } catch (failure) {
      setProgress({busy: false, error: failure});
    } finally {
      running.current = false;
    }
  };
  const clear = useCallback(() => setProgress({busy: running.current}), []);
  return {run, busy, error, problem: error ? sentenceFor(error) : null, clear};
}
