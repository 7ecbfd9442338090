import type { ImportSummary } from '@inyeon/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useConnection } from '../../services/api/hooks';
import type { LocalFile } from '../../services/api/transport';
import { refreshCards } from '../../services/cards/refreshCards';
import type { ShareChoice } from '../sharing/shareChoice';
import { afterChunk, countDone } from './importPlan';
import type { ImportPlan } from './importPlan';

type Source = ImportPlan | LocalFile;

export interface Import {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  summary: ImportSummary | undefined;
  error: unknown;
  start(source: Source): void;
  /** Present if chosen contacts were interrupted on their way. */
  resume?: () => void;
}

export function useImport(sharing: ShareChoice): Import {
  const { client, upload } = useConnection();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const [unfinished, setUnfinished] = useState<ImportPlan>();

  async function send(plan: ImportPlan): Promise<ImportSummary> {
    const [contacts] = plan.chunks;
    setUnfinished(plan);
    setProgress(countDone(plan) / plan.total);
    return contacts
      ? send(afterChunk(plan, await client.cards.importContacts({ ...sharing, contacts })))
      : plan.summary;
  }

  const sendFile = (file: LocalFile): Promise<ImportSummary> =>
    upload(
      'importCards',
      { file, shareScope: sharing.shareScope, sharedWith: sharing.sharedWith.join() },
      { onProgress: setProgress },
    );

  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (source: Source) => ('chunks' in source ? send(source) : sendFile(source)),
    onSettled: () => void refreshCards(queryClient),
  });

  return {
    isRunning: isPending,
    progress,
    summary: data,
    error,
    start: mutate,
    resume: error && unfinished ? () => mutate(unfinished) : undefined,
  };
}
