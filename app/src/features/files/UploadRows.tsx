import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { IconButton } from '../../ui/IconButton';
import { FileRow } from './FileRow';
import type { RunningUpload } from './useUploads';

export function UploadRows({ uploads }: { uploads: RunningUpload[] }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return uploads.map(({ file, progress, error, retry, cancel }) => (
    <FileRow
      key={file.uri}
      name={file.name}
      {...(error ? { problem: errorText(error).title } : { progress })}
    >
      {!!error && <IconButton icon={RotateCw} size={18} label={t('common.retry')} onPress={retry} />}
      <IconButton icon={X} size={18} label={t('common.cancel')} onPress={cancel} />
    </FileRow>
  ));
}
