import { Router } from 'express';
import { DEMO_STAFF } from './demo/staff';
import type { SmsInbox } from './standIns';

/** What the dev entry of the app asks for: test logins, their codes, and a frame of a phone's width. */
export function devPages(sms: SmsInbox): Router {
  return Router()
    .get('/dev/phone', (_request, response) => response.sendFile('phone.html', { root: import.meta.dirname }))
    .get('/dev/logins', (_request, response) => response.json(Object.values(DEMO_STAFF)))
    .get('/dev/code', (request, response) =>
      response.json({ code: sms.lastCode(String(request.query.phone)) }),
    );
}
