import { ApiError } from '@inyeon/contract';
import type { Candidate, Card } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import type { Task } from '../../services/outbox/tasks';
import { useSnack } from '../../ui/useSnack';

type CardTask = Extract<Task, { kind: 'save' | 'edit' }>;

interface Submission {
  /** The server has it, or the outbox will see that it does. */
  kept: boolean;
  card?: Card;
  /** Why it was not kept, if that is for the caller to show. */
  candidates?: Candidate[];
}

/** Sends a save or an edit through the outbox, in place of the item that it `replaces`, and tells the user. */
export function useSubmitCard(): (task: CardTask, replaces?: string) => Promise<Submission> {
  const { t } = useTranslation();
  const router = useRouter();
  const outbox = useOutbox();
  const snack = useSnack();

  function announce(task: CardTask, isQueued: boolean): void {
    const text = isQueued ? t('cardForm.queued') : undefined;
    if (task.kind === 'edit') return snack.show({ title: t('cardForm.updated', { name: task.name }), text });
    const { id, name, companyName } = task.input;
    const action = { label: t('cardForm.view'), onPress: () => router.push(`/cards/${id}`) };
    snack.show({ title: t('cardForm.saved', { name: name || companyName }), text, action });
  }

  return async (task, replaces) => {
    try {
      const outcome = await outbox.submit(task, { replaces });
      if (outcome.status === 'refused') {
        const { candidates } = outcome.error.data;
        if (!candidates) snack.error(outcome.error);
        return { kept: false, candidates };
      }
      announce(task, outcome.status === 'queued');
      return { kept: true, card: outcome.status === 'sent' ? outcome.reply : undefined };
    } catch (error) {
      if (error instanceof ZodError) snack.error(new ApiError('invalid_input'));
      else snack.show({ kind: 'bad', title: t('cardForm.notKept'), text: t('cardForm.notKeptHint') });
      return { kept: false };
    }
  };
}
