import { CODE_LENGTH } from '@inyeon/contract';
import { clsx } from 'clsx';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '../../ui/Text';

/** The digits as typed, or the code out of a whole pasted message. */
function digitsIn(text: string): string {
  const plain = text.normalize('NFKC');
  return (
    plain.match(new RegExp(`\\d{${CODE_LENGTH}}`))?.[0] ?? plain.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

interface CodeInputProps {
  value: string;
  invalid: boolean;
  onChange: (digits: string) => void;
}

/** Six boxes under one unseen input, so that pasting and the phone's code autofill work. */
export function CodeInput({ value, invalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const caret = focused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  const idle = invalid ? 'border-b border-bad bg-bad-wash' : 'border-b border-edge bg-well';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded',
              place === caret ? 'border-2 border-plum bg-raised' : idle,
            )}
          >
            <Text mono variant="name">
              {value[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('entry.code.label')}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(digitsIn(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // iOS sends no touches to a view that is wholly transparent.
        className="absolute inset-0 text-lead text-transparent opacity-5"
      />
    </View>
  );
}
