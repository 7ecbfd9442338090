import { openDatabase } from '../db/database';
import { createLog } from '../log';
import { DatabaseSettings, readSettings } from '../settings';
import { StartError, runCommand } from '../startError';
import { releaseBizNo } from './release';

await runCommand(async () => {
  const [command, ...bizNo] = process.argv.slice(2);
  if (command !== 'release' || bizNo.length === 0) {
    throw new StartError('Usage: npm run operator -- release BUSINESS_NUMBER');
  }
  const { DATABASE_URL } = readSettings(DatabaseSettings, process.env);
  const db = await openDatabase(DATABASE_URL, createLog('error'));
  try {
    console.log((await releaseBizNo(db, bizNo.join(''))).join('\n'));
  } finally {
    await db.$client.end();
  }
});
