import {createContext, useContext, useMemo} from 'react';
import type {Account} from '../services/account/account';
import type {Unsent} from '../services/offline/Outbox';
import {useStoreField} from './hooks';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in person. */
export const useAccount = () => useContext(AccountContext)!;

export function useUnsent<Content>(kind?: Unsent['kind']) {
  const jobs = useStoreField(useAccount().outbox, 'jobs');
  return useMemo(
    () => jobs.filter(job => !kind || job.kind === kind) as Unsent<Content>[],
    [jobs, kind],
  );
}
