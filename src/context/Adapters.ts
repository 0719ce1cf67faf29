import {createContext, useContext} from 'react';
import type {Adapters} from '../types/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export const useAdapters = () => useContext(AdaptersContext)!;
