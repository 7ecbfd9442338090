import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useId, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Input } from './Input';
import type { InputProps } from './Input';
import { Text } from './Text';

const UNDERLINED = 'border-transparent border-b-edge';

const LOOKS = {
  plain: { fill: 'bg-well', line: UNDERLINED, tone: 'fg-soft', icon: null, word: null },
  corrected: { fill: 'bg-well', line: UNDERLINED, tone: 'good', icon: Check, word: 'common.corrected' },
  uncertain: {
    fill: 'bg-caution-wash',
    line: 'border-caution',
    tone: 'caution',
    icon: TriangleAlert,
    word: 'common.uncertain',
  },
  invalid: { fill: 'bg-bad-wash', line: 'border-bad', tone: 'bad', icon: CircleAlert, word: null },
} as const;

export interface FieldProps extends InputProps {
  label: string;
  state?: 'plain' | 'corrected' | 'uncertain';
  hint?: string;
  /** Marks the field invalid, and takes the place of the hint. */
  error?: string;
  trailing?: ReactNode;
}

export function Field({
  label,
  state = 'plain',
  hint,
  error,
  trailing,
  className,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const look = LOOKS[error ? 'invalid' : state];
  const note = error || hint;
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="meta" weight={500} tone="fg-soft">
        {label}
      </Text>
      <View className={clsx('min-h-11 flex-row items-center rounded border', look.fill, look.line)}>
        <Input
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx('px-3 py-2.5', input.multiline && 'min-h-24 leading-[22px]')}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        <Mark look={look} />
        {trailing}
        {focused && <FocusRing />}
      </View>
      {!!note && (
        <Text id={noteId} role={error ? 'alert' : undefined} variant="meta" tone={look.tone}>
          {note}
        </Text>
      )}
    </View>
  );
}

function Mark({ look: { icon, word, tone } }: { look: (typeof LOOKS)[keyof typeof LOOKS] }): ReactNode {
  const { t } = useTranslation();
  if (!icon) return null;
  return (
    <View className="flex-row items-center gap-1 pr-3">
      <Icon icon={icon} size={13} tone={tone} bold />
      {word && (
        <Text variant="meta" weight={500} tone={tone}>
          {t(word)}
        </Text>
      )}
    </View>
  );
}

/** Laid over a bordered box, so that focus moves nothing. */
export function FocusRing(): ReactNode {
  return <View className="pointer-events-none absolute -inset-px rounded border-2 border-plum" />;
}
