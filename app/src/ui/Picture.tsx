import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';

cssInterop(Image, { className: 'style' });

export interface PictureProps extends ImageProps {
  /** Left out for decoration. */
  label?: string;
}

export function Picture({ label = '', ...rest }: PictureProps): ReactNode {
  return <Image accessible={label !== ''} accessibilityLabel={label} {...rest} />;
}
