import {createContext, useContext, useEffect, useMemo, type ReactNode} from 'react';
import {RelayAccess} from '../services/calls/RelayAccess';
import {Switchboard} from '../services/calls/Switchboard';
import {useAccount} from './Account';
import {useAdapters} from './Adapters';
import {useUnhurried} from './hooks';

const SwitchboardContext = createContext<Switchboard | null>(null);

export function CallsProvider({children}: {children: ReactNode}) {
  const {user, keyring, pins} = useAccount();
  const {id: userId, publicKey} = user;
  const {calls} = useAdapters();
  const switchboard = useMemo(
    () => new Switchboard({userId, publicKey, keyring, pins, relay: new RelayAccess()}, calls),
    [userId, publicKey, keyring, pins, calls],
  );
  useEffect(() => switchboard.start(), [switchboard]);
  return <SwitchboardContext value={switchboard}>{children}</SwitchboardContext>;
}

export const useSwitchboard = () => useContext(SwitchboardContext)!;

export const useOpenCalls = () => useUnhurried(useSwitchboard()).openCalls;
