import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, MOTION_MS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { useOverlayStore } from './overlayStore';
import type { SnackMessage } from './overlayStore';

const ICONS = {
  good: { icon: CircleCheck, tone: 'good' },
  info: { icon: Info, tone: 'plum' },
  bad: { icon: CircleAlert, tone: 'bad' },
} as const;

const BRIEF_MS = 3000;
const LONG_MS = 6000;

/** Unless it has an action, presses pass through it to the top bar beneath. */
export function Snack({ message }: { message: SnackMessage }): ReactNode {
  const { title, text, kind = 'good', action } = message;
  const store = useOverlayStore();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message.title} ${message.text ?? ''}`);
    const stay = message.kind === 'bad' || message.action ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(() => store.setState({ snack: null }), stay);
    return () => clearTimeout(timer);
  }, [store, message]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-md self-center px-4"
      style={{ top: top + 8 }}
    >
      <Animated.View pointerEvents="box-none" entering={FadeInUp.duration(MOTION_MS)}>
        <View
          role={kind === 'bad' ? 'alert' : 'status'}
          pointerEvents={action ? 'auto' : 'none'}
          className="flex-row items-center gap-3 rounded-sheet border-hairline border-rule bg-raised p-4"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon {...ICONS[kind]} size={22} />
          <View className="flex-1">
            <Text weight={600}>{title}</Text>
            {!!text && (
              <Text variant="small" weight={400} tone="fg-soft">
                {text}
              </Text>
            )}
          </View>
          {action && (
            <TextLink
              label={action.label}
              tone="plum"
              className="-my-3"
              onPress={() => {
                store.setState({ snack: null });
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
