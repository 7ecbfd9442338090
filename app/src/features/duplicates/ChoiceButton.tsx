import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { Glyph } from '../../ui/Icon';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';

interface ChoiceButtonProps {
  icon: Glyph;
  title: string;
  /** What the choice does or, if it is disabled, why. */
  about: string;
  suggested?: boolean;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function ChoiceButton({
  icon,
  title,
  about,
  suggested,
  disabled,
  busy,
  onPress,
}: ChoiceButtonProps): ReactNode {
  const usual = disabled ? 'fg-faint' : 'fg';
  const tone = suggested ? 'on-solid' : usual;
  return (
    <Touch
      aria-busy={busy}
      disabled={disabled}
      feel="press"
      onPress={busy ? undefined : onPress}
      // Not dimmed when disabled, as the reason has to stay readable.
      style={disabled && { opacity: 1 }}
      className={clsx(
        'min-h-14 shrink grow flex-row items-center gap-3 rounded border px-3.5 py-2',
        suggested ? 'border-transparent bg-solid' : 'border-rule',
        !suggested && (disabled ? 'border-dashed' : 'bg-raised'),
      )}
    >
      {busy ? <Spinner tone={tone} size={20} /> : <Icon icon={icon} size={20} tone={tone} />}
      <View className="flex-1">
        <Text variant="lead" tone={tone}>
          {title}
        </Text>
        <Text variant="meta" tone={suggested ? 'on-solid' : 'fg-soft'}>
          {about}
        </Text>
      </View>
      {!disabled && <Icon icon={ChevronRight} size={16} tone={tone} />}
    </Touch>
  );
}
