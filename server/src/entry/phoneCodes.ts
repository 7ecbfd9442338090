import { randomInt } from 'node:crypto';
import { ApiError, CODE_LENGTH, LIMITS, parsePhone } from '@inyeon/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { found, secondsFromNow } from '../db/queries';
import { DAY, HOUR } from '../http/throttle';
import type { Quota } from '../http/throttle';
import type { Services } from '../services';
import { hashSecret, newSecret } from './secrets';
import { phoneCodes } from './tables';

const NUMBER_QUOTAS: Quota[] = [
  { name: 'codes to one number in an hour', allowed: 5, seconds: HOUR },
  { name: 'codes to one number in a day', allowed: 10, seconds: DAY },
];
// Roomy, because a whole office shares one address.
const ADDRESS_QUOTA: Quota = { name: 'codes from one address in an hour', allowed: 600, seconds: HOUR };

function requireMobile(typed: string): string {
  const phone = parsePhone(typed);
  if (!phone || phone.rest || (phone.e164.startsWith('+82') && phone.kind !== 'mobile'))
    throw new ApiError('invalid_phone');
  return phone.e164;
}

export async function sendCode(
  { db, sms, throttle }: Services,
  typedPhone: string,
  address: string,
): Promise<{ phone: string; expiresAt: string }> {
  const phone = requireMobile(typedPhone);
  await throttle.spend(ADDRESS_QUOTA, address);
  for (const quota of NUMBER_QUOTAS) await throttle.spend(quota, phone);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = await storeCode(db, phone, code);
  try {
    await sms.send(phone, `[인연] 3분 안에 입력해 주세요. 인증번호 ${code}`);
  } catch (cause) {
    // Nobody holds this code, so an outage need not use up the number's tries, unless it was guessed at meanwhile.
    const [unsent] = await db
      .delete(phoneCodes)
      .where(and(eq(phoneCodes.phone, phone), eq(phoneCodes.expiresAt, expiresAt)))
      .returning();
    if (unsent?.attempts === 0) for (const quota of NUMBER_QUOTAS) await throttle.refund(quota, phone);
    throw new ApiError('sms_failed', { cause });
  }
  return { phone, expiresAt };
}

async function storeCode(db: Database, phone: string, code: string): Promise<string> {
  const salt = newSecret();
  const fresh = {
    salt,
    hash: hashSecret(salt + code),
    attempts: 0,
    expiresAt: secondsFromNow(LIMITS.codeSeconds),
  };
  const stored = await db
    .insert(phoneCodes)
    .values({ phone, ...fresh })
    .onConflictDoUpdate({ target: phoneCodes.phone, set: fresh })
    .returning();
  return found(stored).expiresAt;
}

/** Uses up the code and gives the number that it proves, in E.164. */
export async function redeemCode(
  { db, throttle }: Services,
  typedPhone: string,
  typedCode: string,
): Promise<string> {
  const phone = requireMobile(typedPhone);
  // Counting before comparing keeps parallel guesses within the limit.
  const [stored] = await db
    .update(phoneCodes)
    .set({ attempts: sql`${phoneCodes.attempts} + 1` })
    .where(and(eq(phoneCodes.phone, phone), gt(phoneCodes.expiresAt, NOW)))
    .returning();
  if (!stored) throw new ApiError('code_expired');

  const attemptsLeft = LIMITS.codeAttempts - stored.attempts;
  if (attemptsLeft < 0) throw new ApiError('too_many_attempts');
  const code = typedCode.normalize('NFKC').replace(/[\s-]/g, '');
  if (hashSecret(stored.salt + code) !== stored.hash) throw new ApiError('wrong_code', { attemptsLeft });

  const used = await db
    .delete(phoneCodes)
    .where(and(eq(phoneCodes.phone, phone), eq(phoneCodes.hash, stored.hash)));
  if (used.rowCount === 0) throw new ApiError('code_expired');
  for (const quota of NUMBER_QUOTAS) await throttle.reset(quota, phone);
  return phone;
}

export async function eraseExpiredCodes({ db }: Services): Promise<void> {
  await db.delete(phoneCodes).where(lt(phoneCodes.expiresAt, NOW));
}
