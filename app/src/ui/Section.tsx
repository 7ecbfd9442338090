import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import { Touch } from './Touch';

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionProps {
  title: string;
  count?: number;
  action?: Action;
  className?: string;
  children: ReactNode;
}

/** A heading over blocks that stand 8 apart. */
export function Section({ title, count, action, className, children }: SectionProps): ReactNode {
  return (
    <View className={clsx('gap-2', className)}>
      <View className="flex-row items-center gap-2">
        <Heading variant="sub" weight={500} className="shrink">
          {title}
        </Heading>
        <CountBadge count={count} />
        {action && (
          <Touch
            onPress={action.onPress}
            className="-my-3 ml-auto min-h-11 flex-row items-center gap-0.5 pl-3"
          >
            <Text variant="small" weight={400} tone="fg-soft">
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={14} tone="fg-soft" />
          </Touch>
        )}
      </View>
      {children}
    </View>
  );
}
