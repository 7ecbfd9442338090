import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { Avatar } from '../../ui/Avatar';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';

export function MeHeader(): ReactNode {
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
    </View>
  );
}
