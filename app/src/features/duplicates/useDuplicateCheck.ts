import { duplicateKeys } from '@inyeon/contract';
import type { Candidate, ContactFields } from '@inyeon/contract';
import { useState } from 'react';
import { useConnection } from '../../services/api/hooks';

/** Equal for two sets of details that match the same cards. */
export const keysOf = (fields: ContactFields): string =>
  Object.values(duplicateKeys(fields)).filter(Boolean).join('\n');

interface DuplicateCheck {
  candidates: Candidate[];
  /** Asks the server if the number, e-mail address, name or company is not the one last checked. */
  check(fields: ContactFields): Promise<void>;
  /** Takes the candidates that a refused save came back with. */
  found(fields: ContactFields, candidates: Candidate[]): void;
}

/** The cards that match a form: those `known` to match its `start`, until a key field is edited. */
export function useDuplicateCheck(
  cardId: string,
  start: ContactFields,
  known: Candidate[] = [],
): DuplicateCheck {
  const { client } = useConnection();
  const startKeys = keysOf(start);
  const [checked, setChecked] = useState<{ startKeys: string; keys: string; candidates: Candidate[] }>();
  const { keys, candidates } =
    checked?.startKeys === startKeys ? checked : { keys: startKeys, candidates: known };

  return {
    candidates,
    found: (fields, matches) => setChecked({ startKeys, keys: keysOf(fields), candidates: matches }),
    async check({ name, companyName, mobile, email }) {
      const input = { name, companyName, mobile, email, exceptId: cardId };
      const asked = { startKeys, keys: keysOf(input), candidates };
      if (asked.keys === keys) return;
      setChecked(asked);
      // Without an answer nothing is known to match, and the save is checked when it arrives.
      const answer = await client.cards.findDuplicates(input).catch(() => ({ candidates: [] }));
      setChecked((latest) => (latest === asked ? { ...asked, ...answer } : latest));
    },
  };
}
