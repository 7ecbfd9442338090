import { ApiError, parseBizNo } from '@inyeon/contract';
import { z } from 'zod';
import { LoggableError } from '../log';

export type BusinessStatus = 'trading' | 'paused' | 'closed' | 'unregistered';

export interface TaxRegistry {
  /** Rejects when the registry gives no answer about the number. */
  statusOf(bizNo: string): Promise<BusinessStatus>;
}

const STATUS_BY_CODE = { '01': 'trading', '02': 'paused', '03': 'closed', '': 'unregistered' } as const;

const Reply = z.object({
  status_code: z.literal('OK'),
  data: z.tuple([z.object({ b_stt_cd: z.enum(['01', '02', '03', '']) })]),
});

/** The National Tax Service's business status API. */
export function nationalTaxService(address: string, key: string, timeoutMs = 8_000): TaxRegistry {
  const url = new URL(address);
  // Keys are issued both plain and percent-encoded; either must reach the registry encoded once.
  url.searchParams.set('serviceKey', decodeURIComponent(key.trim()));
  return {
    async statusOf(bizNo) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', accept: 'application/json' },
        body: JSON.stringify({ b_no: [bizNo] }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new LoggableError(`The tax registry answered HTTP ${response.status}`);
      return STATUS_BY_CODE[Reply.parse(await response.json()).data[0].b_stt_cd];
    },
  };
}

export function requireBizNo(typed: string): string {
  const bizNo = parseBizNo(typed);
  if (!bizNo) throw new ApiError('invalid_biz_no');
  return bizNo;
}

/** Passes a business that is trading or paused. */
export async function requireActiveBusiness(registry: TaxRegistry, bizNo: string): Promise<void> {
  const status = await registry.statusOf(bizNo).catch((cause: unknown) => {
    throw new ApiError('registry_unavailable', { cause });
  });
  if (status === 'closed') throw new ApiError('business_not_active');
  if (status === 'unregistered') throw new ApiError('business_not_registered');
}
