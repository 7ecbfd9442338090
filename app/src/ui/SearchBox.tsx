import { LIMITS } from '@inyeon/contract';
import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FocusRing } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import type { InputProps } from './Input';

interface SearchBoxProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also its accessible name. */
  placeholder: string;
}

export function SearchBox({ className, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center rounded border border-fg pl-3 wide:min-h-10',
        className,
      )}
    >
      <Icon icon={Search} size={16} tone="fg-soft" />
      <Input
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.fieldLength}
        className="px-2 py-2"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          size={16}
          label={t('common.clear')}
          className="-my-1"
          onPress={() => input.onChangeText('')}
        />
      )}
      {focused && <FocusRing />}
    </View>
  );
}
