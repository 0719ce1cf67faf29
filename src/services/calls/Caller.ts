import type {Keyring} from '../keys/Keyring';
import type {PinnedKeys} from '../keys/PinnedKeys';
import type {RelayAccess} from './RelayAccess';

/** The person who holds this phone, and what they need to take part in calls. */
export interface Caller {
  userId: string;
  publicKey: string;
  keyring: Keyring;
  pins: PinnedKeys;
  relay: RelayAccess;
}

export interface CallTarget {
  teamId: string;
  conversationId: string;
  /** The team's name, or the other person's. */
  title: string;
}
