import type { MediaFile } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../i18n/numbers';
import { useConnection } from '../../services/api/hooks';
import { IconButton } from '../../ui/IconButton';
import { dotted } from '../../ui/PersonRow';
import { useSnack } from '../../ui/useSnack';
import { FileRow } from './FileRow';

interface DownloadRowProps {
  file: Omit<MediaFile, 'isImage'>;
  detail?: string;
  children?: ReactNode;
}

export function DownloadRow({
  file: { key, name, sizeBytes },
  detail,
  children,
}: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const { download } = useConnection();
  const [progress, onProgress] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: () => download('downloadMedia', { key }, { name, onProgress }),
    onMutate: () => onProgress(0),
    onError: useSnack().error,
  });
  return (
    <FileRow
      name={name}
      detail={dotted(formatSize(sizeBytes), detail)}
      progress={isPending ? progress : undefined}
    >
      {children}
      <IconButton
        icon={Download}
        size={18}
        label={t('forms.download', { name })}
        disabled={isPending}
        onPress={() => mutate()}
      />
    </FileRow>
  );
}
