import { CardContent, CONTACT_FIELDS, correctContact, formatPhone, PHONE_FIELDS } from '@inyeon/contract';
import type { ContactField } from '@inyeon/contract';

export const TEXT_FIELDS = [...CONTACT_FIELDS, 'memo'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

export const CardRules = CardContent.refine((card) => card.name || card.companyName, { path: ['name'] });

/** A stored value as people write it. */
export const shownValue = (field: string, value: string): string =>
  PHONE_FIELDS.some((each) => each === field) ? formatPhone(value) : value;

/** What the form shows for a card or a reading: every field, as text. */
export function toValues(content: CardContent): CardContent {
  const texts = TEXT_FIELDS.map((field) => [field, shownValue(field, content[field] ?? '')]);
  return { ...Object.fromEntries(texts), tags: content.tags ?? [] };
}

/** Adds a line to a memo, unless it is there already. */
export function withLine(memo: string | null | undefined, line: string): string {
  return memo?.includes(line) ? memo : `${memo ?? ''}\n${line}`.trim();
}

/** The form's values as they are saved: corrected, with what no field can hold moved to the memo. */
export function toContent(values: CardContent, labelOf: (field: ContactField) => string): CardContent {
  const { fields, leftovers } = correctContact(values);
  const memo = CONTACT_FIELDS.filter((field) => leftovers[field]).reduce(
    (text, field) => withLine(text, `${labelOf(field)}: ${leftovers[field]}`),
    values.memo?.trim() ?? '',
  );
  return { ...fields, memo: memo || null, tags: values.tags };
}

/** The entries of `after` that differ from `before`. */
export function changesBetween(before: CardContent, after: CardContent): CardContent {
  const changed = [...TEXT_FIELDS, 'tags' as const].filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}
