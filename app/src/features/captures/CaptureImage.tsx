import { mediaPath } from '@inyeon/contract';
import type { MediaSize } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ImageSource } from 'expo-image';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '../../services/api/hooks';
import { isUnread } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { usePhotoIntake } from '../../services/outbox/OutboxProvider';
import { Icon } from '../../ui/Icon';
import { Picture } from '../../ui/Picture';

/** The flattened card once it is read. Until then the photo, from the device if it is still there. */
export function useCaptureImage(capture: Capture, size: MediaSize = 'full'): ImageSource | null {
  const { imageSource } = useConnection();
  const { photos } = usePhotoIntake();
  const { id, imageKey, onDevice } = capture;
  const wantsPhoto = onDevice || isUnread(capture);
  const { data: uri, isPending } = useQuery({
    queryKey: ['photo', id],
    queryFn: () => photos.uriOf(id),
    enabled: wantsPhoto,
    gcTime: 0,
  });

  if (wantsPhoto && uri) return { uri };
  return onDevice || (wantsPhoto && isPending) ? null : imageSource(mediaPath(imageKey, size));
}

export function CaptureThumbnail({ capture, className }: { capture: Capture; className: string }): ReactNode {
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden rounded border-hairline border-rule bg-well',
        className,
      )}
    >
      <Icon icon={IdCard} tone="edge" />
      <Picture
        source={useCaptureImage(capture, 'thumbnail')}
        cachePolicy="memory"
        recyclingKey={capture.id}
        className="absolute inset-0"
      />
    </View>
  );
}
