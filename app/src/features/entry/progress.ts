import { LIMITS } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { provided } from '../../services/provided';
import { useSession } from '../../services/session/useSession';
import type { Stored } from '../../services/storage/storedState';

const SentCode = z.object({ phone: z.string(), expiresAt: z.number(), attemptsLeft: z.number() });
export type SentCode = z.infer<typeof SentCode>;

const Progress = z.object({
  phone: z.string(),
  sent: SentCode.nullable(),
  company: z.object({ bizNo: z.string(), name: z.string(), companyName: z.string() }),
});
export type Progress = z.infer<typeof Progress>;

/** What has been typed so far. It is stored, as people leave the app to read the code or look up the number. */
export const PROGRESS: Stored<Progress> = {
  key: 'entry',
  schema: Progress,
  initial: { phone: '', sent: null, company: { bizNo: '', name: '', companyName: '' } },
};

export const ProgressContext = createContext<StoreApi<Progress> | null>(null);

export function useProgress(): [Progress, (change: Partial<Progress>) => void] {
  const store = provided(use(ProgressContext));
  return [useStore(store), store.setState];
}

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const session = useSession();
  const [, setProgress] = useProgress();
  return useMutation({
    mutationFn: (phone: string) => session.connect().client.auth.sendCode({ phone }),
    // Counted on this device's clock, which may not agree with the server's.
    onSuccess: ({ phone }) =>
      setProgress({
        sent: { phone, expiresAt: Date.now() + LIMITS.codeSeconds * 1000, attemptsLeft: LIMITS.codeAttempts },
      }),
  });
}
