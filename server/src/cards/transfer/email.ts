import { ApiError, correctField, fieldsToSend, toMessage, toVCard } from '@inyeon/contract';
import type { ContactField } from '@inyeon/contract';
import type { UserRow } from '../../company/tables';
import { HOUR } from '../../http/throttle';
import type { Quota } from '../../http/throttle';
import type { Services } from '../../services';
import { requireOpen } from '../seenCards';

const MAIL_QUOTA: Quota = { name: 'e-mails in an hour', allowed: 30, seconds: HOUR };

const SUBJECTS = {
  ko: (sender: string) => `${sender} 님이 보낸 명함`,
  en: (sender: string) => `${sender} sent you a business card`,
} satisfies Record<string, (sender: string) => string>;

interface CardMail {
  id: string;
  to: string;
  fields: ContactField[];
  language: keyof typeof SUBJECTS;
}

export async function emailCard(
  { db, mailer, throttle }: Services,
  sender: UserRow,
  { id, to, fields, language }: CardMail,
): Promise<void> {
  const card = await requireOpen(db, sender, id);
  if (!mailer) throw new ApiError('mail_failed', { message: 'This server is not set up to send e-mail' });
  // A guess at what was meant could send a customer's details to a stranger.
  const address = correctField('email', to);
  if (!address.value || !address.valid || address.corrected || address.rest)
    throw new ApiError('invalid_input', { message: 'to: give one e-mail address' });

  await throttle.spend(MAIL_QUOTA, sender.id);
  const chosen = fieldsToSend(card, fields);
  await mailer
    .send({
      to: address.value,
      subject: `${SUBJECTS[language](sender.name)}: ${card.name || card.companyName}`,
      text: toMessage(chosen, language),
      attachments: [
        { filename: 'card.vcf', content: toVCard(chosen), contentType: 'text/vcard; charset=utf-8' },
      ],
    })
    .catch((cause: unknown) => Promise.reject(new ApiError('mail_failed', { cause })));
}
