import type { TaxRegistry } from '@inyeon/server/entry/taxRegistry';
import type { SmsSender } from '@inyeon/server/entry/smsSender';
import type { Mailer } from '@inyeon/server/mail/mailer';

export const CLOSED_BIZ_NO = '9999999997';

/** Any number that passes its checksum trades, but for one. */
export const standInRegistry: TaxRegistry = {
  statusOf: async (bizNo) => (bizNo === CLOSED_BIZ_NO ? 'closed' : 'trading'),
};

/** Keeps the last code for each number, in place of sending it. */
export class SmsInbox implements SmsSender {
  private readonly codes = new Map<string, string | undefined>();

  constructor(private readonly print: (line: string) => void = () => undefined) {}

  async send(phone: string, text: string): Promise<void> {
    this.codes.set(phone, text.match(/\d{6}/)?.[0]);
    this.print(`SMS to ${phone}: ${text}`);
  }

  lastCode(phone: string): string | undefined {
    return this.codes.get(phone);
  }
}

export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`),
};
