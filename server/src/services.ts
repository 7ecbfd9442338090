import type { Logger } from 'pino';
import type { CaptureEvents } from './captures/events';
import type { Database } from './db/database';
import type { SmsSender } from './entry/smsSender';
import type { TaxRegistry } from './entry/taxRegistry';
import type { Throttle } from './http/throttle';
import type { Mailer } from './mail/mailer';
import type { FileStore } from './media/fileStore';

/** The outside world, which the entry point hands in. */
export interface Gateways {
  sms: SmsSender;
  taxRegistry: TaxRegistry;
  mailer: Mailer | null;
}

export interface Services extends Gateways {
  db: Database;
  files: FileStore;
  captureEvents: CaptureEvents;
  throttle: Throttle;
  log: Logger;
}
