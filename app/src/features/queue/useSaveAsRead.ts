import type { CardContent, Sharing } from '@inyeon/contract';
import { useTranslation } from 'react-i18next';
import type { Capture } from '../../services/captures/captures';
import { newId } from '../../services/newId';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { useSnack } from '../../ui/useSnack';
import { useSaveToContacts } from '../contacts/useSaveToContacts';
import type { ContactSubject } from '../contacts/useSaveToContacts';

// A second number or address, as opposed to a slogan or the letters of a logo.
const WORTH_KEEPING = /\d.*\d.*\d|\w@\w|\w\.[a-z]{2}/;

function contentOf({ fields, unusedLines }: Capture): CardContent {
  const leftovers = unusedLines.map(({ text }) => text).filter((text) => WORTH_KEEPING.test(text));
  return { ...fields, memo: leftovers.join('\n') || null };
}

type SaveAsRead = (
  captures: Capture[],
  common: Sharing & { tags: string[] },
  toContacts: boolean,
) => Promise<void>;

export function useSaveAsRead(): SaveAsRead {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const contacts = useSaveToContacts();
  const snack = useSnack();

  async function addToContacts(people: ContactSubject[]): Promise<void> {
    for (const [done, person] of people.entries()) {
      if (await contacts.save(person, { quiet: true })) continue;
      // Going on would ask for the permission once a card.
      return snack.show({
        kind: 'bad',
        title: t('capture.saveAll.contactsFailed', { total: people.length - done }),
        text: t('capture.saveAll.contactsFailedHint'),
      });
    }
  }

  return async (captures, common, toContacts) => {
    const updatedAt = new Date().toISOString();
    const saved: ContactSubject[] = [];
    try {
      for (const capture of captures) {
        const card = { ...contentOf(capture), id: newId() };
        const { id: captureId, source, imageKey } = capture;
        outbox.enqueue({ kind: 'save', input: { ...card, ...common, captureId, source, updatedAt } });
        saved.push({ ...card, imageKey });
      }
      snack.show({ title: t('capture.saveAll.done', { count: saved.length }) });
    } catch (error) {
      snack.error(error);
    }
    if (toContacts) await addToContacts(saved);
  };
}
