import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppName } from '../i18n/useAppName';
import { Rings } from './drawings/Rings';
import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Rings width={32} />
      <Text variant="title">{useAppName()}</Text>
    </View>
  );
}
