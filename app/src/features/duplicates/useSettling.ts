import type { Candidate, Card } from '@inyeon/contract';
import { useTranslation } from 'react-i18next';
import { titleOf } from '../../services/cards/cardNames';
import { editTime } from '../../services/cards/editTime';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import type { SnackMessage } from '../../ui/overlays/overlayStore';
import { useConfirm } from '../../ui/useConfirm';
import { useCardChange } from '../books/useCardChange';
import { useSubmitCard } from '../cardForm/useSubmitCard';
import type { ShareChoice } from '../sharing/shareChoice';
import { editOf } from './differences';
import type { Difference } from './differences';

/** The ways to make do with the stored card. */
type Way =
  | { kind: 'edit'; ticked: Difference[] }
  | { kind: 'share'; sharing: ShareChoice }
  | { kind: 'bookmark'; unsaved: Difference[] }
  | { kind: 'request' };

export interface SettlingOptions {
  /** The capture that the new details were read from. */
  captureId?: string;
  /** The refused save in the outbox that they came from. */
  replaces?: string;
  /** With the card that now stands for the person, or null if it was asked for and is still locked. */
  onSettled: (card: Card | null) => void;
}

/** Carries out a choice of the duplicate panel. A failure is shown, and leaves the choice open. */
export function useSettling(
  candidate: Candidate,
  { captureId, replaces, onSettled }: SettlingOptions,
): { settle(way: Way): void; busyWith?: Way['kind'] } {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const submit = useSubmitCard();
  const confirm = useConfirm();
  const target = { id: candidate.id, captureId };
  const name = titleOf(candidate);

  async function edit(stored: Card, ticked: Difference[]): Promise<void> {
    const changes = editOf(ticked);
    const input = { ...target, ...changes, updatedAt: editTime(stored) };
    const { kept, card } = await submit({ kind: 'edit', input, name }, replaces);
    if (kept) onSettled(card ?? Object.assign({}, stored, changes));
  }

  async function acceptsLoss(owner: string, unsaved: Difference[]): Promise<boolean> {
    const fields = unsaved.map(({ field }) => t(`common.fields.${field}`)).join(', ');
    const text = t('duplicates.differs.body', { owner, fields });
    return (
      !fields ||
      confirm({ title: t('duplicates.differs.title'), text, confirmLabel: t('duplicates.differs.confirm') })
    );
  }

  function conclude(outcome: 'shared' | 'bookmarked' | 'requested', card: Card | null): SnackMessage {
    if (card && replaces) outbox.drop(replaces);
    onSettled(card);
    return { title: t(`duplicates.${outcome}`, { name }) };
  }

  const { mutate, isPending, variables } = useCardChange(async (way: Way, { client }) => {
    if (candidate.locked || way.kind === 'request') {
      await client.shareRequests.create(target);
      return conclude('requested', null);
    }
    if (way.kind === 'edit') return edit(candidate, way.ticked);
    if (way.kind === 'share')
      return conclude('shared', await client.cards.share({ ...target, ...way.sharing }));
    if (!(await acceptsLoss(candidate.ownerName, way.unsaved))) return;
    return conclude('bookmarked', await client.cards.bookmark({ ...target, inMyBook: true }));
  });

  return { settle: (way) => !isPending && mutate(way), busyWith: isPending ? variables.kind : undefined };
}
