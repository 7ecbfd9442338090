import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text } from './Text';
import type { TextProps } from './Text';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

type TextLinkProps = Omit<TouchProps, 'children'> & Pick<TextProps, 'variant' | 'tone'> & { label: string };

/** A quiet, underlined action. */
export function TextLink({ label, variant = 'small', tone, className, ...rest }: TextLinkProps): ReactNode {
  return (
    <Touch className={clsx('min-h-11 min-w-11 items-center justify-center', className)} {...rest}>
      <Text variant={variant} tone={tone} className="underline web:underline-offset-4">
        {label}
      </Text>
    </Touch>
  );
}
