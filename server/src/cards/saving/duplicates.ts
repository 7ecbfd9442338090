import { hash } from 'node:crypto';
import { MATCH_REASONS, duplicateKeys } from '@inyeon/contract';
import type { Candidate, ContactFields, MatchReason } from '@inyeon/contract';
import { and, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { preparedOnce } from '../../db/queries';
import { idOf, preparedView, present } from '../seenCards';
import type { ViewedRow } from '../seenCards';
import { cards, isLive } from '../tables';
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

/**
 * Selects, for each of `keys`, the live cards that have it, as narrowed by `first`: an order and a limit.
 * Without an order, a planner that lacks statistics would scan the table in the hope of an early match.
 */
function matchesOf(first: SQL): SQL {
  const hasKey = or(...MATCH_REASONS.map((reason) => sql`${cards[`${reason}Key`]} = key`));
  return sql`unnest(${sql.placeholder('keys')}::uuid[]) as key,
    lateral (select ${cards.id} from ${cards} where ${and(hasKey, isLive)} ${first}) as match`;
}

const selectMatches = preparedView<{ keys: string[] }>((viewer) => {
  const mine = sql`${cards.ownerId} = ${idOf(viewer)}`;
  const nearest = sql`order by ${mine} desc, ${seenInFull(viewer)} desc limit ${MOST_PER_KEY}`;
  return sql`${cards.id} = any(array(select match.id from ${matchesOf(nearest)}))`;
});

/** Most checks find nothing, and this says so in a fraction of the time that planning the full query takes. */
const findKeysInUse = preparedOnce((db) =>
  db
    .select({ key: sql<string>`key` })
    .from(matchesOf(sql`order by ${cards.source} limit 1`))
    .prepare(''),
);

async function keysInUse(db: Queries, wanted: MatchKeys[]): Promise<string[]> {
  const keys = [...new Set(wanted.flatMap(listKeys))];
  return keys.length > 0 ? (await findKeysInUse(db).execute({ keys })).map(({ key }) => key) : [];
}

/** The matches of any number of contacts, in two queries: the viewer's own first, then those that they can open. */
export async function findCandidates(
  db: Queries,
  viewer: Viewer,
  contacts: ContactFields[],
): Promise<Candidate[][]> {
  const wanted = contacts.map((contact) => matchKeys(viewer.companyId, contact));
  const used = await keysInUse(db, wanted);
  if (used.length === 0) return wanted.map(() => []);
  const rows = await selectMatches(db, viewer, { keys: used });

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
  const keyed = items.map((item) => ({ item, keys: matchKeys(viewer.companyId, contactOf(item)) }));
  const taken = new Set(
    await keysInUse(
      db,
      keyed.map(({ keys }) => keys),
    ),
  );
  const sorted = { unmatched: [] as Item[], matched: [] as Item[] };
  for (const { item, keys } of keyed) {
    const matched = listKeys(keys).some((key) => taken.has(key));
    sorted[matched ? 'matched' : 'unmatched'].push(item);
    if (!matched) for (const key of listKeys(keys)) taken.add(key);
  }
  return sorted;
}
