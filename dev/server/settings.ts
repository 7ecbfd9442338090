import { fileURLToPath } from 'node:url';
import { Settings, readSettings } from '@inyeon/server/settings';
import { databaseUrl } from './localDatabase';

export function readDevSettings(): Settings {
  const { env } = process;
  return readSettings(Settings, {
    ...env,
    DATABASE_URL: env.DATABASE_URL || databaseUrl('inyeon_dev'),
    MEDIA_DIR: env.MEDIA_DIR || fileURLToPath(new URL('../../.data/media', import.meta.url)),
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
  });
}
