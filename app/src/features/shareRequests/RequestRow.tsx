import type { ShareRequest } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../i18n/dates';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import { Button } from '../../ui/Button';
import { PersonRow } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { useCardChange } from '../books/useCardChange';

const STATES = {
  open: { kind: 'plain', icon: Clock },
  approved: { kind: 'good', icon: Check },
  refused: { kind: 'bad', icon: X },
} as const;

type Decision = Pick<ShareRequest, 'id'> & { state: 'approved' | 'refused' };

export function RequestRow({ request, box }: { request: ShareRequest; box: 'received' | 'sent' }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, card, state, requesterName } = request;
  const decide = useCardChange(async (decision: Decision, { client }) => {
    const { requesterName: name } = await client.shareRequests.decide(decision);
    return { title: t(`shareRequests.decided.${decision.state}`, { name }) };
  });
  const deciding = decide.variables?.id === id && !decide.isError;
  const waitsForMe = box === 'received' && state === 'open';

  return (
    <PersonRow
      name={titleOf(card)}
      detail={employerOf(card)}
      locked={box === 'sent' && state !== 'approved'}
      onPress={() => router.push(`/cards/${request.cardId}`)}
      tags={
        <>
          {box === 'received' && (
            <Tag
              kind={waitsForMe ? 'plum' : 'plain'}
              label={t('shareRequests.askedBy', { name: requesterName })}
            />
          )}
          <Tag kind="outline" label={formatDay(request.createdAt)} />
        </>
      }
      trailing={
        waitsForMe ? (
          <>
            <Button
              small
              kind="outline"
              label={t('shareRequests.refuse')}
              disabled={deciding}
              onPress={() => decide.mutate({ id, state: 'refused' })}
            />
            <Button
              small
              label={t('shareRequests.approve')}
              disabled={deciding}
              onPress={() => decide.mutate({ id, state: 'approved' })}
            />
          </>
        ) : (
          <Tag {...STATES[state]} label={t(`shareRequests.state.${state}`)} />
        )
      }
    />
  );
}
