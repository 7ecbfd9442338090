// Runs before the watcher starts, so that a fault in the set-up ends the command.
import { runCommand } from '@inyeon/server/startError';
import { createDatabaseIfMissing } from './localDatabase';
import { readDevSettings } from './settings';

await runCommand(() => createDatabaseIfMissing(readDevSettings().DATABASE_URL));
