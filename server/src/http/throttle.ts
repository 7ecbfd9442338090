import { hash } from 'node:crypto';
import { ApiError } from '@inyeon/contract';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { quotas } from './tables';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Quota {
  /** Completes "The limit is 5 …". */
  name: string;
  allowed: number;
  seconds: number;
}

// Subjects are phone numbers and addresses, which need not be kept.
const keyOf = (subject: string): string => hash('sha256', subject, 'base64url');

/** Fixed-window limits, shared by all processes. */
export class Throttle {
  private readonly limiters = new Map<Quota, RateLimiterPostgres>();

  constructor(private readonly pool: Pool) {}

  async spend(quota: Quota, subject: string): Promise<void> {
    try {
      await this.limiterFor(quota).consume(keyOf(subject));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const resumesAt = new Date(Date.now() + refusal.msBeforeNext).toISOString();
      throw new ApiError('rate_limited', {
        resumesAt,
        message: `The limit is ${quota.allowed} ${quota.name}`,
      });
    }
  }

  async refund(quota: Quota, subject: string): Promise<void> {
    await this.limiterFor(quota).reward(keyOf(subject));
  }

  async reset(quota: Quota, subject: string): Promise<void> {
    await this.limiterFor(quota).delete(keyOf(subject));
  }

  private limiterFor(quota: Quota): RateLimiterPostgres {
    const limiter =
      this.limiters.get(quota) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: getTableName(quotas),
        tableCreated: true,
        keyPrefix: quota.name,
        points: quota.allowed,
        duration: quota.seconds,
      });
    this.limiters.set(quota, limiter);
    return limiter;
  }
}
