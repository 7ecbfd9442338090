import { MATCH_REASONS, duplicateKeys } from '@inyeon/contract';
import type { Candidate, ContactFields, DuplicateKeys } from '@inyeon/contract';
import type { World } from './world';

// Parsing a number is slow, and a list of 100 captures compares every pair.
const knownKeys = new WeakMap<ContactFields, DuplicateKeys>();

function keysOf(fields: ContactFields) {
  const keys = knownKeys.get(fields) ?? duplicateKeys(fields);
  knownKeys.set(fields, keys);
  return keys;
}

export const matchReasons = (a: ContactFields, b: ContactFields) =>
  MATCH_REASONS.filter((reason) => keysOf(a)[reason] !== null && keysOf(a)[reason] === keysOf(b)[reason]);

export const candidatesFor = (world: World, fields: ContactFields): Candidate[] =>
  [...world.cards.values()]
    .map((card) => ({ ...card, reasons: matchReasons(card, fields) }))
    .filter(({ reasons }) => reasons.length > 0);
