import NetInfo from '@react-native-community/netinfo';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {Store, type Stop} from '@rallykin/core';
import {onResume} from '../../utils/appState';
import {backend} from './firebase';
import {PATIENCE_MS, PlainProblem, withDeadline} from './problems';

/** `moves` counts arrivals on a new network. */
export const network = new Store({online: true, moves: 0, reconnects: 0});

// Firestore gets no "online" event on a phone, and would otherwise back off for up to a minute.
export async function reconnectFirestore() {
  // Queued together, so that no read can come between them and fail.
  await Promise.all([disableNetwork(backend().db), enableNetwork(backend().db)]);
  network.update({reconnects: network.get().reconnects + 1});
}

export function watchNetwork(): Stop {
  // By default NetInfo probes a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let lastKind: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({isConnected, type}) => {
    const online = isConnected !== false;
    const kind = online ? type : 'none';
    const moved = online && lastKind !== undefined && kind !== lastKind;
    lastKind = kind;
    if (moved) {
      reconnectFirestore();
    }
    network.update({online, moves: network.get().moves + Number(moved)});
  });
  const stopResume = onResume(reconnectFirestore);
  return () => {
    stopNetInfo();
    stopResume();
  };
}

export function requireNetwork() {
  if (!network.get().online) {
    throw new PlainProblem('Offline. Check your internet connection, then try again.');
  }
}

/** For a write that a person waits on. Firestore itself would wait for ever. */
export async function confirmed<T>(write: () => Promise<T>) {
  requireNetwork();
  return withDeadline(write(), PATIENCE_MS);
}
