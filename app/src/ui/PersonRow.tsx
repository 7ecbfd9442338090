import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

/** Joins the parts that are there: "회사 · 직함". */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

interface PersonRowProps extends Omit<TouchProps, 'children'> {
  name: string;
  detail?: string;
  date?: string;
  tags?: ReactNode;
  locked?: boolean;
  /** In place of the avatar: a thumbnail or a check mark. */
  leading?: ReactNode;
  /** Beside the pressable part, so it may hold buttons of its own. */
  trailing?: ReactNode;
}

const BODY = 'flex-1 flex-row gap-3 py-3';

export function PersonRow({
  name,
  detail,
  date,
  tags,
  locked,
  leading,
  trailing,
  className,
  ...touch
}: PersonRowProps): ReactNode {
  const body = (
    <>
      {leading ?? <Avatar name={name} locked={locked} />}
      <View className="flex-1 justify-center">
        <View className="flex-row items-center gap-2">
          <Text variant="lead" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {!!date && (
            <Text variant="meta" tone="fg-soft">
              {date}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="sub" tone="fg-soft" numberOfLines={1}>
            {detail}
          </Text>
        )}
        {!!tags && <View className="mt-1.5 flex-row flex-wrap gap-1">{tags}</View>}
      </View>
    </>
  );
  return (
    <View className={clsx('flex-row items-center gap-2 border-b border-well', className)}>
      {touch.onPress ? (
        <Touch className={BODY} {...touch}>
          {body}
        </Touch>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
