import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { usePalette } from '../theme/ThemeScope';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Bare text entry in the app's type and colours. `Field` and `SearchBox` draw the box around it. */
export function Input({ className, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette['fg-faint']}
      cursorColor={palette.plum}
      // No line height: iOS would set a single line off centre.
      className={clsx('min-w-0 flex-1 self-stretch font-400 text-[15px] text-fg', className)}
      {...rest}
    />
  );
}
