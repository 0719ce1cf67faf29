import {createContext, useContext} from 'react';
import type {Account} from '../services/account/account';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in person. */
export const useAccount = () => useContext(AccountContext)!;
