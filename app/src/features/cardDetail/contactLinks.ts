import { correctField } from '@inyeon/contract';

/** Only a plus and digits reach the dialler: `*`, `#`, `,` and `;` would be commands there. */
function dialled(value: string): string | undefined {
  const number = /^[+(\d][\d ().-]*/.exec(value)?.[0].replace(/[^\d+]/g, '');
  return number && /^\+?\d{3,}$/.test(number) ? number : undefined;
}

export function numberLink(scheme: 'tel' | 'sms', value: string): string | null {
  const number = dialled(value);
  return number ? `${scheme}:${number}` : null;
}

export function mailLink(text: string): string | null {
  const { value, valid } = correctField('email', text);
  return value && valid ? `mailto:${value.split('@').map(encodeURIComponent).join('@')}` : null;
}

/** Always http or https, whatever scheme the text claims. */
export function webLink(text: string): string | null {
  const { value, valid } = correctField('web', text);
  if (!value || !valid) return null;
  return /^https?:\/\//.test(value) ? value : `https://${value}`;
}
