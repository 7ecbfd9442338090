import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { ApiError, CardContent, LIMITS } from '@inyeon/contract';
import type { ImportSummary, Sharing } from '@inyeon/contract';
import { readVCards } from '@inyeon/contract/vcard';
import type { UserRow } from '../../company/tables';
import type { Database, Transaction } from '../../db/database';
import { exclusively, isAnyOf } from '../../db/queries';
import { BLANK_CONTENT, applyTyped, isMemoTooLong, isNamed } from '../saving/content';
import type { Content } from '../saving/content';
import { insertCards } from '../saving/create';
import { findCandidates, sortOutMatches } from '../saving/duplicates';
import { cards } from '../tables';

// Each chunk holds the company's lock and the event loop, so others get their turn in between.
const CHUNK_SIZE = 200;
const NAME_IN_SUMMARY = 100;

/** Null stands for an entry that could not be read. */
type Entry = (CardContent & { id?: string }) | null;

interface Checked {
  id: string;
  index: number;
  name: string;
  contact: Content;
}

function check(entry: Entry, index: number): Checked | ImportSummary['failed'][number] {
  if (!entry) return { index, name: '', reason: 'unreadable' };
  const name = (entry.name || entry.companyName || entry.mobile || entry.phone || entry.email || '').slice(
    0,
    NAME_IN_SUMMARY,
  );
  const typed = CardContent.safeParse(entry);
  if (!typed.success) return { index, name, reason: 'too_long' };
  const contact = applyTyped(BLANK_CONTENT, typed.data);
  if (isMemoTooLong(contact)) return { index, name, reason: 'too_long' };
  return isNamed(contact)
    ? { index, name, contact, id: entry.id ?? randomUUID() }
    : { index, name, reason: 'name_required' };
}

async function saveChunk(
  tx: Transaction,
  owner: UserRow,
  entries: Checked[],
  sharing: Sharing,
): Promise<Omit<ImportSummary, 'failed'>> {
  const stored = await tx
    .select({ id: cards.id, ownerId: cards.ownerId })
    .from(cards)
    .where(
      isAnyOf(
        cards.id,
        entries.map(({ id }) => id),
      ),
    );
  if (stored.some(({ ownerId }) => ownerId !== owner.id)) throw new ApiError('not_found');
  const replayed = new Set(stored.map(({ id }) => id));

  const { unmatched, matched } = await sortOutMatches(
    tx,
    owner,
    entries.filter(({ id }) => !replayed.has(id)),
    ({ contact }) => contact,
  );
  await insertCards(
    tx,
    owner,
    unmatched.map(({ id, contact }) => ({ id, content: contact })),
    { ...sharing, source: 'contacts' },
  );
  const candidates = await findCandidates(
    tx,
    owner,
    matched.map(({ contact }) => contact),
  );
  return {
    created: entries
      .filter((entry) => !matched.includes(entry))
      .map(({ id, index, name }) => ({ id, index, name })),
    duplicates: matched.map((entry, place) => ({ ...entry, candidates: candidates[place] ?? [] })),
  };
}

export async function importContacts(
  db: Database,
  owner: UserRow,
  entries: Entry[],
  sharing: Sharing,
): Promise<ImportSummary> {
  const ids = entries.flatMap((entry) => entry?.id ?? []);
  if (new Set(ids).size < ids.length)
    throw new ApiError('invalid_input', { message: 'contacts: each needs an id of its own' });

  const summary: ImportSummary = { created: [], duplicates: [], failed: [] };
  for (let start = 0; start < entries.length; start += CHUNK_SIZE) {
    const checked = entries
      .slice(start, start + CHUNK_SIZE)
      .map((entry, place) => check(entry, start + place));
    const sound = checked.filter((entry) => 'contact' in entry);
    const { created, duplicates } = await exclusively(db, owner.companyId, (tx) =>
      saveChunk(tx, owner, sound, sharing),
    );
    summary.created.push(...created);
    summary.duplicates.push(...duplicates);
    summary.failed.push(...checked.filter((entry) => 'reason' in entry));
  }
  return summary;
}

export async function readContactFile(path: string): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const entry of readVCards(await readFile(path))) {
    if (entries.length === LIMITS.importContacts) throw new ApiError('too_many_contacts');
    entries.push(entry && { ...entry.fields, memo: entry.memo });
    if (entries.length % CHUNK_SIZE === 0) await breathe();
  }
  if (entries.length === 0) throw new ApiError('not_a_vcard');
  return entries;
}
