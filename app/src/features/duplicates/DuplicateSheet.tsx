import type { Candidate, NewCard } from '@inyeon/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../services/api/hooks';
import { newId } from '../../services/newId';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { useSubmitCard } from '../cardForm/useSubmitCard';
import { DuplicateChoices } from './DuplicateChoices';
import { DuplicatePanel } from './DuplicatePanel';
import { useComparison } from './useComparison';

interface DuplicateSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** What Save anyway would save. */
  card: NewCard;
  candidates: Candidate[];
  onSettled: () => void;
}

/** The duplicate panel for details that came with no form, as an imported contact's do. It closes itself. */
export function DuplicateSheet({ open, ...props }: DuplicateSheetProps): ReactNode {
  return (
    <Sheet open={open} onClose={props.onClose} title={props.card.name || (props.card.companyName ?? '')}>
      <Settlement {...props} />
    </Sheet>
  );
}

function Settlement({ card, candidates, onSettled, onClose }: Omit<DuplicateSheetProps, 'open'>): ReactNode {
  const submit = useSubmitCard();
  // Settling an earlier duplicate may have changed the stored card.
  const current = useQuery(useApi().cards.findDuplicates.queryOptions({ input: card, gcTime: 0 })).data
    ?.candidates;
  const comparison = useComparison(card, current?.length ? current : candidates);

  function finish(): void {
    onClose();
    onSettled();
  }

  const saving = useMutation({
    mutationFn: (dupOfId: string) => submit({ kind: 'save', input: { id: newId(), ...card, dupOfId } }),
    onSuccess: ({ kept }) => kept && finish(),
  });
  if (!comparison) return null;
  return (
    <>
      <DuplicatePanel comparison={comparison} />
      <DuplicateChoices
        comparison={comparison}
        isSaving={saving.isPending || saving.data?.kept}
        onSaveAnyway={saving.mutate}
        onSettled={finish}
      />
    </>
  );
}
