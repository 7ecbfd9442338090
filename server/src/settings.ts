import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartError } from './startError';

const required = (what: string): z.ZodString => z.string({ error: `set it to ${what}` });

export const DatabaseSettings = z.object({
  DATABASE_URL: required("PostgreSQL's address, such as postgres://user:password@host/inyeon"),
});

export const Settings = DatabaseSettings.extend({
  MEDIA_DIR: required('the folder that is to hold photos and files').transform((path) => resolve(path)),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  SERVER_ROLE: z.enum(['both', 'api', 'worker']).default('both'),
  // Each reader keeps two cores busy.
  READERS: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(4, Math.ceil(availableParallelism() / 2))),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'give an address such as smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().default('Inyeon <no-reply@localhost>'),
});
export type Settings = z.infer<typeof Settings>;

export const ProductionSettings = Settings.extend({
  SMS_SENDER_MODULE: required('a module whose default export has send(phone, text)'),
  TAX_REGISTRY_KEY: required("your key for the National Tax Service's business status API"),
  TAX_REGISTRY_URL: z.url().default('https://api.odcloud.kr/api/nts-businessman/v1/status'),
});

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new StartError(
    parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}.`).join(' '),
  );
}
