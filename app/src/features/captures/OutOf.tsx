import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';

/** A count in large figures, with its total: 37 / 100. */
export function OutOf({
  value,
  total,
  className,
}: {
  value: number;
  total: number;
  className?: string;
}): ReactNode {
  return (
    <Text mono variant="name" aria-live="polite" className={className}>
      {value}
      <Text mono variant="sub" tone="fg-soft">{` / ${total}`}</Text>
    </Text>
  );
}
