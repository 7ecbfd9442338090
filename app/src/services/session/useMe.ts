import type { Company, Me, User } from '@inyeon/contract';
import { createContext, use } from 'react';
import { provided } from '../provided';

/** An approved member of a company, which every screen past the entry can count on. */
export type Member = Me & { user: User; company: Company };

export const isMember = (me: Me | null): me is Member => me?.user?.status === 'active';

export const MemberContext = createContext<Member | null>(null);

export const useMe = (): Member => provided(use(MemberContext));
