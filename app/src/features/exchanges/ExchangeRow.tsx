import type { Exchange } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../services/api/hooks';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Tag';
import { useExchangeOutcome } from './exchangeQueries';
import { ProfileRow } from './ProfileRow';

const TAG_KINDS = { sent: 'outline', accepted: 'good', declined: 'plain' } as const;

interface ExchangeRowProps {
  exchange: Exchange;
  onSettle: () => void;
}

export function ExchangeRow(props: ExchangeRowProps): ReactNode {
  const router = useRouter();
  const { other, cardId } = props.exchange;
  return (
    <ProfileRow profile={other} onPress={cardId ? () => router.push(`/cards/${cardId}`) : undefined}>
      <Standing {...props} />
    </ProfileRow>
  );
}

function Standing({
  exchange: { id, state, unsettled, fromUserId, other },
  onSettle,
}: ExchangeRowProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation(useApi().exchanges.decide.mutationOptions(useExchangeOutcome()));
  if (unsettled)
    return <Button small kind="dashed" label={t('myCard.exchanges.settle')} onPress={onSettle} />;
  if (state !== 'sent' || fromUserId !== other.userId)
    return <Tag kind={TAG_KINDS[state]} label={t(`myCard.exchanges.states.${state}`)} />;
  return (
    <View className="flex-row gap-2">
      <Button
        small
        kind="outline"
        label={t('myCard.exchanges.decline')}
        disabled={isPending}
        onPress={() => mutate({ id, state: 'declined' })}
      />
      <Button
        small
        label={t('myCard.exchanges.accept')}
        disabled={isPending}
        onPress={() => mutate({ id, state: 'accepted' })}
      />
    </View>
  );
}
