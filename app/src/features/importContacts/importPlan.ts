import { CardContent, LIMITS } from '@inyeon/contract';
import type { ImportSummary } from '@inyeon/contract';
import type { PhoneContact } from '../../services/contacts/phoneContacts';

export type Chunk = (CardContent & { id: string })[];

/** What is left to send, and what has become of the rest. The ids are fixed, so a chunk can be sent again. */
export interface ImportPlan {
  total: number;
  chunks: Chunk[];
  summary: ImportSummary;
}

const CHUNK_CONTACTS = 500;
/** A character takes three bytes of UTF-8 at most; the rest of the body is left for the share list. */
const CHUNK_CHARACTERS = LIMITS.jsonBytes / 5;

export function planImport(contacts: PhoneContact[], newId: () => string): ImportPlan {
  const chunks: Chunk[] = [];
  const failed: ImportSummary['failed'] = [];
  let characters = Infinity;
  contacts.forEach((contact, index) => {
    const name = contact.name || contact.companyName;
    const { data } = CardContent.safeParse(contact);
    if (!name || !data) {
      const knownAs = name || contact.mobile || contact.phone || contact.email || '';
      failed.push({ index, name: knownAs, reason: name ? 'too_long' : 'name_required' });
      return;
    }
    const card = { ...data, id: newId() };
    const size = JSON.stringify(card).length;
    if (characters + size > CHUNK_CHARACTERS || chunks.at(-1)?.length === CHUNK_CONTACTS) {
      chunks.push([]);
      characters = 0;
    }
    chunks.at(-1)?.push(card);
    characters += size;
  });
  return { total: contacts.length, chunks, summary: { created: [], duplicates: [], failed } };
}

export function afterChunk({ total, chunks, summary }: ImportPlan, reply: ImportSummary): ImportPlan {
  return {
    total,
    chunks: chunks.slice(1),
    summary: {
      created: [...summary.created, ...reply.created],
      duplicates: [...summary.duplicates, ...reply.duplicates],
      failed: [...summary.failed, ...reply.failed],
    },
  };
}

export const countDone = ({ total, chunks }: ImportPlan): number =>
  chunks.reduce((done, chunk) => done - chunk.length, total);
