import { createContext, use } from 'react';
import type { ComponentType } from 'react';
import type { Transport } from './api/transport';
import type { CallerCard } from './callerCard/callerCard';
import type { PhoneContacts } from './contacts/phoneContacts';
import { provided } from './provided';
import type { PushChannel } from './push/pushChannel';
import type { TokenStore } from './session/tokenStore';

export interface EntryAidProps {
  /** The number that a code was sent to; null while the number is being asked for. */
  phone: string | null;
  /** Submits a number or a code as if it had been typed. */
  onAnswer: (text: string) => void;
}

/** What an entry point hands in. */
export interface Services {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  transport: Transport;
  tokenStore: TokenStore;
  push: PushChannel | null;
  contacts: PhoneContacts;
  callerCard: CallerCard | null;
  canCapture: boolean;
  /** Photos that Capture offers beside the gallery. */
  sampleCards: { name: string; uri: string }[];
  /** Shown under the phone and code questions. */
  EntryAid?: ComponentType<EntryAidProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => provided(use(ServicesContext));
