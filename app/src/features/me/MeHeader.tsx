import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';

export function MeHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { user, company, team } = useMe();
  return (
    <View className="flex-row items-center gap-4 rounded bg-block px-3 py-4">
      <Avatar name={user.name} size={56} />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="sub" tone="fg-soft" numberOfLines={2}>
          {dotted(company.name, team?.name)}
        </Text>
      </View>
      <Button
        small
        label={t('common.edit')}
        aria-label={t('myCard.edit')}
        className="self-start"
        onPress={() => router.push('/my-card/edit')}
      />
    </View>
  );
}
