import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { provided } from '../provided';
import type { Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

export const useSession = (): Session => provided(use(SessionContext));

export const useSessionState = (): SessionState => useStore(useSession().state);
