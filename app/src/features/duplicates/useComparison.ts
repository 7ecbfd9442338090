import type { Candidate, CardContent, ContactField } from '@inyeon/contract';
import { useState } from 'react';
import { useMe } from '../../services/session/useMe';
import { toggled } from '../sharing/toggled';
import { compare } from './differences';
import type { Difference } from './differences';

/** New details held against one of the cards that they match. */
export interface Comparison {
  candidates: Candidate[];
  chosen: Candidate;
  standing: 'mine' | 'visible' | 'locked' | 'requested';
  differences: Difference[];
  ticked: Difference[];
  same: ContactField[];
  choose(id: string): void;
  toggle(difference: Difference): void;
}

function standingOf(candidate: Candidate, userId: string): Comparison['standing'] {
  if (candidate.locked) return candidate.requested ? 'requested' : 'locked';
  return candidate.ownerId === userId ? 'mine' : 'visible';
}

/** Null without a candidate. `unsure` fields start unticked, so that a doubtful reading replaces nothing unasked. */
export function useComparison(
  content: CardContent,
  candidates: Candidate[],
  unsure: string[] = [],
): Comparison | null {
  const { user } = useMe();
  const [chosenId, choose] = useState<string>();
  const [flipped, setFlipped] = useState<ReadonlySet<string>>(new Set());
  const chosen = candidates.find(({ id }) => id === chosenId) ?? candidates[0];
  if (!chosen) return null;

  const { differences, same } = chosen.locked ? { differences: [], same: [] } : compare(chosen, content);
  return {
    candidates,
    chosen,
    standing: standingOf(chosen, user.id),
    differences,
    ticked: differences.filter(({ field }) => unsure.includes(field) === flipped.has(field)),
    same,
    choose,
    toggle: ({ field }) => setFlipped(toggled(flipped, [field])),
  };
}
