import type { LockedCard } from '@inyeon/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { titleOf } from '../../services/cards/cardNames';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useCardChange } from '../books/useCardChange';

export function RequestShareButton({ card, large }: { card: LockedCard; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const ask = useCardChange(async (asked: LockedCard, { client, cache }) => {
    await client.shareRequests.create({ id: asked.id });
    cache.keep([{ ...asked, requested: true }]);
  });

  if (card.requested) {
    return (
      <View className="flex-row items-center justify-center gap-1">
        <Icon icon={Clock} size={14} tone="fg-soft" />
        <Text variant={large ? 'body' : 'small'} weight={400} tone="fg-soft">
          {t('shareRequests.asked')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      kind="dashed"
      small={!large}
      label={t('shareRequests.ask')}
      aria-label={t('shareRequests.askFor', { name: titleOf(card) })}
      disabled={ask.isPending && ask.variables.id === card.id}
      onPress={() => ask.mutate(card)}
    />
  );
}
