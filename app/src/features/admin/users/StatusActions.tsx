import type { ManagedUser, UserStatus } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../../services/session/useMe';
import { Button } from '../../../ui/Button';
import { useConfirm } from '../../../ui/useConfirm';
import { useAdminChange } from '../useAdminChange';

const OFFERS = {
  pending: ['approve', 'refuse'],
  refused: ['approve'],
  active: ['suspend'],
  suspended: ['reinstate'],
  left: [],
} as const;
type Offer = (typeof OFFERS)[UserStatus][number];

const OUTCOMES = { approve: 'active', reinstate: 'active', refuse: 'refused', suspend: 'suspended' } as const;

const shutsOut = (offer: Offer): offer is 'refuse' | 'suspend' => OUTCOMES[offer] !== 'active';

export function StatusActions({ user }: { user: ManagedUser }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useAdminChange((client, offer: Offer) =>
    client.users.change({ id: user.id, status: OUTCOMES[offer] }),
  );
  if (useMe().user.id === user.id) return null;

  async function take(offer: Offer): Promise<void> {
    const agreed =
      !shutsOut(offer) ||
      (await confirm({
        title: t(`admin.user.${offer}Question`, { name: user.name }),
        text: t(`admin.user.${offer}Text`),
        confirmLabel: t(`admin.user.${offer}`),
        danger: true,
      }));
    if (agreed) change.mutate(offer);
  }

  return (
    <View className="gap-2">
      {OFFERS[user.status].map((offer) => (
        <Button
          key={offer}
          kind={shutsOut(offer) ? 'danger' : 'solid'}
          label={t(`admin.user.${offer}`)}
          busy={change.isPending}
          onPress={() => take(offer)}
        />
      ))}
    </View>
  );
}
