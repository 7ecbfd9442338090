import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { SwitchMark } from './marks';
import { Text } from './Text';
import { Touch } from './Touch';

interface OptionRowProps {
  label: string;
  icon?: Glyph;
  detail?: string;
  value?: string;
  count?: number;
  /** Makes the row a switch. */
  checked?: boolean;
  /** In place of the chevron; null for nothing. A control may go here if the row has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const BOX = 'min-h-12 flex-row items-center gap-3 rounded-row bg-block px-3.5 py-2';

export function OptionRow(props: OptionRowProps): ReactNode {
  const { label, icon, detail, value, count, checked, danger, disabled, onPress } = props;
  const tone = danger ? 'bad' : 'fg';
  const body = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text variant="meta" tone="fg-soft">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" weight={400} tone="fg-soft" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      )}
      <CountBadge count={count} />
      <RowEnd {...props} />
    </>
  );
  if (!onPress) return <View className={BOX}>{body}</View>;
  return (
    <Touch
      className={BOX}
      disabled={disabled}
      onPress={onPress}
      {...(checked !== undefined && { role: 'switch', 'aria-checked': checked, feel: 'choice' })}
    >
      {body}
    </Touch>
  );
}

function RowEnd({ checked, trailing, danger, onPress }: OptionRowProps): ReactNode {
  if (trailing !== undefined) return trailing;
  if (checked !== undefined) return <SwitchMark checked={checked} />;
  return onPress && !danger && <Icon icon={ChevronRight} size={16} tone="fg-soft" />;
}
