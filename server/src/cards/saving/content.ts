import {
  ApiError,
  CONTACT_FIELDS,
  LIMITS,
  companyNameKey,
  correctContact,
  searchKey,
  searchTextOf,
  tagKey,
  tidy,
  withoutLegalForm,
} from '@inyeon/contract';
import type { CardContent } from '@inyeon/contract';
import type { CardRow } from '../tables';
import { digest, matchKeys } from './duplicates';
import type { MatchKeys } from './duplicates';

export const CONTENT_FIELDS = [...CONTACT_FIELDS, 'memo', 'tags'] as const;

/** What a person wrote on a card, as it is stored. */
export type Content = Pick<CardRow, (typeof CONTENT_FIELDS)[number]>;

export const BLANK_CONTENT = {
  ...Object.fromEntries(CONTENT_FIELDS.map((field) => [field, null])),
  name: '',
  companyName: '',
  tags: [] as string[],
} as Content;

/** Lays typed values, corrected, over a card's content. What has no field, such as an extension, goes to the memo. */
export function applyTyped(before: Content, typed: CardContent): Content {
  const { fields, leftovers } = correctContact(typed);
  const given = { ...fields, memo: typed.memo, tags: typed.tags };
  const after = Object.fromEntries(
    CONTENT_FIELDS.map((field) => [
      field,
      given[field] === undefined ? before[field] : given[field] || BLANK_CONTENT[field],
    ]),
  ) as Content;

  const unplaced = CONTACT_FIELDS.filter((field) => leftovers[field])
    .map((field) => tidy(typed[field] ?? ''))
    .filter((note) => !after.memo?.includes(note));
  return { ...after, memo: [after.memo, ...unplaced].filter(Boolean).join('\n') || null };
}

export const isNamed = ({ name, companyName }: Content): boolean => Boolean(name || companyName);

export const isMemoTooLong = ({ memo }: Content): boolean => (memo?.length ?? 0) > LIMITS.longTextLength;

const SORT_KEY_LENGTH = 40;

export const companyKeyOf = (companyId: string, companyName: string): string =>
  digest(companyId + companyNameKey(companyName));

/** Content with the columns that are derived from it. */
export function contentColumns(
  companyId: string,
  content: Content,
): Content & MatchKeys & Pick<CardRow, 'openText' | 'fullText' | 'sortKey' | 'companyKey' | 'tagKeys'> {
  if (!isNamed(content)) throw new ApiError('name_required');
  if (isMemoTooLong(content))
    throw new ApiError('invalid_input', {
      message: `memo: over ${LIMITS.longTextLength} characters, with what the other fields could not hold`,
    });
  const { open, full } = searchTextOf(content);
  const heading = searchKey(content.name || withoutLegalForm(content.companyName));
  return {
    ...content,
    ...matchKeys(companyId, content),
    openText: open,
    fullText: full,
    sortKey: [...heading].slice(0, SORT_KEY_LENGTH).join(''),
    companyKey: content.companyName ? companyKeyOf(companyId, content.companyName) : null,
    tagKeys: content.tags.map(tagKey),
  };
}

/** A device whose clock runs ahead must not win against everyone for hours. */
export const cappedAtNow = (time?: string): string =>
  new Date(Math.min(Date.now(), time ? Math.max(0, Date.parse(time)) : Infinity)).toISOString();
