import { zodResolver } from '@hookform/resolvers/zod';
import type { CardContent } from '@inyeon/contract';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUserStorage } from '../../services/storage/hooks';
import { CardRules, changesBetween, toContent, toValues } from './cardValues';
import { eraseOldDrafts, readDraft, writeDraft } from './drafts';

export interface CardForm {
  fields: UseFormReturn<CardContent>;
  start: CardContent;
  isFinished: boolean;
  /** It opened with changes that were left unsaved before. */
  isRestored: boolean;
  /** The card as it would be saved now. */
  content(): CardContent;
  /** The part of `content` that differs from the start. */
  changes(): CardContent;
  undoChanges(): void;
  /** Drops the draft, once the card is saved or discarded. */
  finish(): void;
}

/**
 * A card's form, with every change kept on the device. When `start` changes, as when a reading arrives,
 * the fields follow it, except those that the user has typed in.
 */
export function useCardForm(draftKey: string, start: CardContent): CardForm {
  const { t } = useTranslation();
  const { work } = useUserStorage();
  const [stage, setStage] = useState<'fresh' | 'restored' | 'finished'>(() =>
    readDraft(work, draftKey) ? 'restored' : 'fresh',
  );
  // By value, or each refetch of the same card would reset the form under the user's hands.
  const startText = JSON.stringify(toValues(start));
  const initial = useMemo((): CardContent => JSON.parse(startText), [startText]);
  const values = useMemo(() => ({ ...initial, ...readDraft(work, draftKey) }), [initial, work, draftKey]);
  const fields = useForm<CardContent>({ resolver: zodResolver(CardRules), values });
  const { subscribe } = fields;

  useEffect(() => eraseOldDrafts(work), [work]);
  useEffect(() => {
    if (stage === 'finished') return;
    return subscribe({
      formState: { values: true },
      callback({ name, values: typed }) {
        if (name) writeDraft(work, draftKey, changesBetween(initial, typed));
      },
    });
  }, [subscribe, stage, work, draftKey, initial]);

  const asSaved = (shown: CardContent): CardContent =>
    toContent(shown, (field) => t(`common.fields.${field}`));
  return {
    fields,
    start,
    isFinished: stage === 'finished',
    isRestored: stage === 'restored',
    content: () => asSaved(fields.getValues()),
    changes: () => changesBetween(asSaved(initial), asSaved(fields.getValues())),
    undoChanges() {
      fields.reset(initial);
      writeDraft(work, draftKey, {});
      setStage('fresh');
    },
    finish() {
      writeDraft(work, draftKey, {});
      setStage('finished');
    },
  };
}
