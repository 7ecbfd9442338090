import { ApiError, mediaPath } from '@inyeon/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { useConnection } from '../../services/api/hooks';
import { useCard } from '../../services/cards/useCard';
import { useOutbox, useUnsent } from '../../services/outbox/OutboxProvider';
import { isCardTask } from '../../services/outbox/tasks';
import type { ItemOf } from '../../services/outbox/tasks';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useCardForm } from '../cardForm/useCardForm';
import { EditCardForm } from './EditCardForm';
import { NewCardForm } from './NewCardForm';
import { NothingToReview } from './NothingToReview';
import { useConfirmDiscard } from './useConfirmDiscard';

/** A save or an edit that the server refused when the outbox sent it, back in its form. */
export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { key } = useLocalSearchParams<{ key: string }>();
  const outbox = useOutbox();
  const goBack = useGoBack('/queue');
  const confirmDiscard = useConfirmDiscard();
  // Held as it was opened, because sending it again takes it off the list while this screen still shows.
  const [item] = useState(
    useUnsent()
      .filter(isCardTask)
      .find((each) => each.key === key),
  );
  const header = <TopBar title={t('review.unsentTitle')} onBack={goBack} />;

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    outbox.drop(key);
    goBack();
  }

  if (!item)
    return (
      <Screen header={header}>
        <NothingToReview />
      </Screen>
    );
  const props = { header, onDone: goBack, onDiscard: () => void discard() };
  return item.kind === 'save' ? (
    <RefusedSave item={item} {...props} />
  ) : (
    <RefusedEdit item={item} {...props} />
  );
}

interface RefusedProps<Kind extends 'save' | 'edit'> {
  item: ItemOf<Kind>;
  header: ReactNode;
  onDone: () => void;
  onDiscard: () => void;
}

/** A capture that has been erased since would have the card refused again. */
const usableCaptureId = ({ input, refusal }: ItemOf<'save' | 'edit'>): string | undefined =>
  refusal?.code === 'not_found' ? undefined : input.captureId;

function RefusedSave({ item, ...rest }: RefusedProps<'save'>): ReactNode {
  const { key, input, refusal } = item;
  const { id, source, shareScope, sharedWith = [], inMyBook = true } = input;
  const { api, imageSource } = useConnection();
  const form = useCardForm(key, input);
  const captureId = usableCaptureId(item);
  const imageKey = useQuery(
    api.captures.get.queryOptions({ input: captureId ? { id: captureId } : skipToken }),
  ).data?.imageKey;
  // The refusal may be days old, and a card that was locked then may have been shared since.
  const matches =
    useQuery(api.cards.findDuplicates.queryOptions({ input: { ...input, exceptId: id } })).data ?? refusal;
  // The phone's contacts were seen to when it was first saved.
  const options = { sharing: { shareScope, sharedWith }, inMyBook, toContacts: false };
  return (
    <NewCardForm
      {...rest}
      form={form}
      card={{
        id,
        source,
        captureId,
        options,
        image: { imageKey },
        candidates: matches?.candidates,
        replaces: key,
      }}
      photo={imageKey && imageSource(mediaPath(imageKey))}
    >
      {refusal && refusal.code !== 'duplicate' && <ErrorNotice error={new ApiError(refusal.code)} />}
    </NewCardForm>
  );
}

function RefusedEdit({ item, onDiscard, ...rest }: RefusedProps<'edit'>): ReactNode {
  const { t } = useTranslation();
  const { key, name, refusal } = item;
  const input = { ...item.input, captureId: usableCaptureId(item) };
  const { card } = useCard(input.id);
  return (
    <EditCardForm {...rest} card={{ name, ...card, ...input }} refused={{ key, input }}>
      {refusal && (
        <ErrorNotice
          error={new ApiError(refusal.code)}
          action={{ label: t('review.discard.confirm'), onPress: onDiscard }}
        />
      )}
    </EditCardForm>
  );
}
