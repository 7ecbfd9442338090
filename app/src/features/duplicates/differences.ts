import { CONTACT_FIELDS, correctField, hasTag } from '@inyeon/contract';
import type { Card, CardContent, ContactField } from '@inyeon/contract';
import { withLine } from '../cardForm/cardValues';

export interface Difference {
  field: ContactField | 'memo' | 'tags';
  stored: string;
  incoming: string;
  /** What ticking this difference writes to the stored card. */
  edit: CardContent;
}

const asHashtags = (tags: string[]): string => tags.map((tag) => `#${tag}`).join(' ');

/** A memo and tags are only ever added to: what the stored card has stays. */
function additions(card: Card, content: CardContent): Difference[] {
  const stored = card.memo ?? '';
  const memo = content.memo?.trim() ?? '';
  const tags = content.tags?.filter((tag) => !hasTag(card.tags, tag)) ?? [];
  const found: Difference[] = [];
  if (!stored.includes(memo)) {
    found.push({ field: 'memo', stored, incoming: memo, edit: { memo: withLine(stored, memo) } });
  }
  if (tags.length > 0) {
    const edit = { tags: [...card.tags, ...tags] };
    found.push({ field: 'tags', stored: asHashtags(card.tags), incoming: asHashtags(tags), edit });
  }
  return found;
}

/** What new details would change on a stored card. A field that they lack is no reason to erase it. */
export function compare(
  card: Card,
  content: CardContent,
): { differences: Difference[]; same: ContactField[] } {
  const differences: Difference[] = [];
  const same: ContactField[] = [];
  for (const field of CONTACT_FIELDS) {
    const stored = card[field] ?? '';
    const incoming = correctField(field, content[field] ?? '').value;
    if (!incoming) continue;
    if (incoming === stored) same.push(field);
    else differences.push({ field, stored, incoming, edit: { [field]: incoming } });
  }
  return { differences: [...differences, ...additions(card, content)], same };
}

export const editOf = (ticked: Difference[]): CardContent =>
  ticked.reduce<CardContent>((content, { edit }) => ({ ...content, ...edit }), {});
