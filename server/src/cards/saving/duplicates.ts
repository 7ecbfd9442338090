import { hash } from 'node:crypto';
import { MATCH_REASONS, duplicateKeys } from '@inyeon/contract';
import type { Candidate, ContactFields, MatchReason } from '@inyeon/contract';
import { sql } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { idOf, present, selectViewed } from '../seenCards';
import type { ViewedRow } from '../seenCards';
import { cards } from '../tables';
import { seenInFull } from '../visibility';
import type { Viewer } from '../visibility';

// A company can hold thousands of cards with one info@ address.
const MOST_PER_KEY = 10;

export type MatchKeys = Record<`${MatchReason}Key`, string | null>;

export const digest = (text: string): string =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

/** Digests that include the company, so that each is short and one index finds its matches. */
export function matchKeys(companyId: string, contact: ContactFields): MatchKeys {
  const keys = duplicateKeys(contact);
  return Object.fromEntries(
    MATCH_REASONS.map((reason) => [
      `${reason}Key`,
      keys[reason] && digest(companyId + reason + keys[reason]),
    ]),
  ) as MatchKeys;
}

export const listKeys = (keys: MatchKeys): string[] =>
  MATCH_REASONS.flatMap((reason) => keys[`${reason}Key`] ?? []);

function toCandidate(viewer: Viewer, keys: MatchKeys, row: ViewedRow): Candidate {
  const reasons = MATCH_REASONS.filter(
    (reason) => keys[`${reason}Key`] && keys[`${reason}Key`] === row[`${reason}Key`],
  );
  return {
    ...present(viewer, row),
    reasons: reasons.filter((reason) => row.visible || reason === 'nameAndCompany'),
  };
}

/** The matches of each contact, in one round trip: the viewer's own first, then those that they can open. */
export async function findCandidates(
  db: Queries,
  viewer: Viewer,
  contacts: ContactFields[],
): Promise<Candidate[][]> {
  const wanted = contacts.map((contact) => matchKeys(viewer.companyId, contact));
  if (wanted.every((keys) => listKeys(keys).length === 0)) return wanted.map(() => []);

  const nearestFirst = sql`${cards.ownerId} = ${idOf(viewer)} desc, ${seenInFull(viewer)} desc`;
  const matchingIds = MATCH_REASONS.map((reason) => {
    const values = [...new Set(wanted.flatMap((keys) => keys[`${reason}Key`] ?? []))];
    return sql`select match.id from unnest(${sql.param(values)}::uuid[]) as key, lateral (
      select ${cards.id} from ${cards} where ${cards[`${reason}Key`]} = key and ${cards.deletedAt} is null
      order by ${nearestFirst} limit ${MOST_PER_KEY}) as match`;
  });
  const rows = await selectViewed(
    db,
    viewer,
    sql`${cards.id} = any(array(${sql.join(matchingIds, sql` union all `)}))`,
  );

  const rowsByKey = new Map<string, ViewedRow[]>();
  for (const row of rows)
    for (const key of listKeys(row))
      rowsByKey.set(key, [...(rowsByKey.get(key) ?? []).slice(1 - MOST_PER_KEY), row]);
  const closeness = (card: Candidate): number =>
    (card.locked ? 0 : 10 + Number(card.ownerId === idOf(viewer)) * 10) + card.reasons.length;
  return wanted.map((keys) =>
    [...new Set(listKeys(keys).flatMap((key) => rowsByKey.get(key) ?? []))]
      .map((row) => toCandidate(viewer, keys, row))
      .sort((a, b) => closeness(b) - closeness(a) || a.id.localeCompare(b.id)),
  );
}

/** Parts a list into the items that are new, and those that match a card or a new item before them. */
export async function sortOutMatches<Item>(
  db: Queries,
  viewer: Viewer,
  items: Item[],
  contactOf: (item: Item) => ContactFields,
): Promise<{ unmatched: Item[]; matched: Item[] }> {
  const candidates = await findCandidates(db, viewer, items.map(contactOf));
  const sorted = { unmatched: [] as Item[], matched: [] as Item[] };
  const taken = new Set<string>();
  items.forEach((item, index) => {
    const keys = listKeys(matchKeys(viewer.companyId, contactOf(item)));
    const matched = Boolean(candidates[index]?.length) || keys.some((key) => taken.has(key));
    sorted[matched ? 'matched' : 'unmatched'].push(item);
    if (!matched) for (const key of keys) taken.add(key);
  });
  return sorted;
}
