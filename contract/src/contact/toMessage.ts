import type { ContactField, ContactFields } from './fields';
import { formatPhone } from './phone';
import { tidy } from './plainText';

const LABELS = {
  ko: { mobile: '휴대폰', phone: '전화', fax: '팩스', email: '이메일', address: '주소', web: '웹사이트' },
  en: { mobile: 'Mobile', phone: 'Phone', fax: 'Fax', email: 'E-mail', address: 'Address', web: 'Web' },
};

/** The chosen fields, and what the card is called. Nothing else, such as a memo, comes along. */
export function fieldsToSend(card: ContactFields, chosen: readonly ContactField[]): ContactFields {
  const sent: ContactField[] = [card.name ? 'name' : 'companyName', ...chosen];
  return Object.fromEntries(sent.map((field) => [field, card[field]]));
}

/** A contact as the body of a text message or an e-mail. */
export function toMessage(fields: ContactFields, language: keyof typeof LABELS): string {
  const text = (field: string): string => formatPhone(tidy(fields[field as ContactField] ?? ''));
  const details = Object.entries(LABELS[language]).map(
    ([field, label]) => text(field) && `${label}: ${text(field)}`,
  );
  const position = `${text('dept')} ${text('title')}`.trim();
  return [text('name'), text('companyName'), position, ...details].filter(Boolean).join('\n');
}
