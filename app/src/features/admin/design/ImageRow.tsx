import { ApiError, mediaKeyOf, mediaPath } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../services/api/hooks';
import { pickPhotos } from '../../../services/files/pickFiles';
import { MediaImage } from '../../../ui/MediaImage';
import { Menu } from '../../../ui/Menu';
import { OptionRow } from '../../../ui/OptionRow';
import { Spinner } from '../../../ui/Spinner';
import { useSheet } from '../../../ui/useSheet';
import { useSnack } from '../../../ui/useSnack';

interface ImageRowProps {
  label: string;
  hint: string;
  path: string | null;
  onChange: (path: string | null) => void;
}

/** Picks and uploads a picture, or takes the present one away. */
export function ImageRow({ label, hint, path, onChange }: ImageRowProps): ReactNode {
  const { t } = useTranslation();
  const { upload } = useConnection();
  const snack = useSnack();
  const [menu, showMenu] = useSheet();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const [file] = await pickPhotos(1);
      if (!file) return;
      const { key, isImage } = await upload('uploadMedia', { file });
      if (!isImage) throw new ApiError('not_an_image');
      onChange(mediaPath(key));
    },
    onError: snack.error,
  });
  const pick = (): void => mutate();
  const preview = path ? (
    <MediaImage mediaKey={mediaKeyOf(path)} size="thumbnail" className="h-9 w-9 rounded" />
  ) : undefined;
  return (
    <>
      <OptionRow
        icon={ImageIcon}
        label={label}
        detail={hint}
        trailing={isPending ? <Spinner /> : preview}
        onPress={path ? showMenu : pick}
      />
      <Menu
        {...menu}
        title={label}
        items={[
          { icon: ImageIcon, label: t('admin.design.replace'), onPress: pick },
          { icon: Trash, label: t('admin.design.remove'), danger: true, onPress: () => onChange(null) },
        ]}
      />
    </>
  );
}
