import { mediaPath } from '@inyeon/contract';
import type { MediaSize } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useConnection } from '../services/api/hooks';
import { Picture } from './Picture';
import type { PictureProps } from './Picture';

type MediaImageProps = Omit<PictureProps, 'source'> &
  ({ mediaKey: string; size?: MediaSize; path?: never } | { path: string; mediaKey?: never; size?: never });

/** A private image on our server, by its key or by a path such as a company's `logoUrl`. */
export function MediaImage({ mediaKey, size, path, ...rest }: MediaImageProps): ReactNode {
  const { imageSource } = useConnection();
  // Memory only: a copy on disk would outlast the right to see it.
  return (
    <Picture
      source={imageSource(path ?? mediaPath(mediaKey ?? '', size))}
      cachePolicy="memory"
      recyclingKey={path ?? mediaKey}
      {...rest}
    />
  );
}
