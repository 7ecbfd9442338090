import { mediaPath } from '@inyeon/contract';
import type { MediaFile } from '@inyeon/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '../../services/api/hooks';
import { MediaImage } from '../../ui/MediaImage';
import { Touch } from '../../ui/Touch';
import { ImageZoom } from '../cardImage/ImageZoom';

export function PostPhotos({ photos }: { photos: MediaFile[] }): ReactNode {
  const { imageSource } = useConnection();
  const [enlarged, enlarge] = useState<MediaFile | null>(null);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {photos.map((photo) => (
        <Touch key={photo.key} aria-label={photo.name} onPress={() => enlarge(photo)}>
          <MediaImage
            mediaKey={photo.key}
            size="thumbnail"
            contentFit="cover"
            className="h-[104px] w-[104px] rounded bg-block"
          />
        </Touch>
      ))}
      {enlarged && (
        <ImageZoom
          open
          source={imageSource(mediaPath(enlarged.key))}
          label={enlarged.name}
          onClose={() => enlarge(null)}
        />
      )}
    </View>
  );
}
