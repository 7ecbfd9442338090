import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { smtpMailer } from '@inyeon/server/mail/mailer';
import { createLog } from '@inyeon/server/log';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, save } from './support';

const delivered: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody@') ? new Error('No such user') : null),
  onData: async (stream, _session, done) => done(null, `Message ${delivered.push(await text(stream))}`),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const mailer = smtpMailer({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'cards@inyeon.example',
});
const server = await suiteServer({ gateways: { mailer }, log: createLog('fatal') });

async function officeWithCard() {
  const office = await addOffice(server);
  const { id } = await save(office.member, { ...HONG, memo: '골프' });
  const send = (changes = {}, sender = office.member) =>
    sender.api.cards.email({
      id,
      to: 'friend@example.com',
      fields: ['companyName', 'mobile'],
      language: 'ko',
      ...changes,
    });
  return { ...office, send };
}

test('the message and its vCard hold the name and the chosen fields, and never the others or the memo', async () => {
  const { send } = await officeWithCard();
  await send({ to: ' Friend@Example.com ' });
  const mail = await PostalMime.parse(delivered.at(-1), { attachmentEncoding: 'utf8' });
  expect(mail).toMatchObject({
    to: [{ address: 'friend@example.com' }],
    subject: '이수아 님이 보낸 명함: 홍길동',
    text: expect.stringContaining('010-2345-6789'),
    attachments: [{ mimeType: 'text/vcard', content: expect.stringMatching(/^BEGIN:VCARD.*한빛상사/s) }],
  });
  expect(JSON.stringify(mail)).not.toMatch(/부장|gildong|골프/);
});

test('a locked card is not sent, nor any card to a doubtful address', async () => {
  const { send, outsider } = await officeWithCard();
  const before = delivered.length;
  await expect(send({}, outsider)).rejects.toMatchObject({ status: 403 });
  for (const to of [
    '',
    'friend',
    'friend@example,com',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])
    await expect(send({ to })).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(send({ to: 'nobody@example.com' })).rejects.toMatchObject({ code: 'mail_failed' });
  expect(delivered).toHaveLength(before);
});

test('a user may send 30 e-mails in an hour', async () => {
  const { send } = await officeWithCard();
  const results = await Promise.allSettled(Array.from({ length: 31 }, () => send()));
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['rate_limited']);
});
