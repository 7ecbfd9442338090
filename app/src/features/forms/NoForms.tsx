import { LIMITS } from '@inyeon/contract';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../i18n/numbers';
import { BlankSlate } from '../../ui/BlankSlate';

export function NoForms(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon={FolderOpen}
      title={t('forms.empty')}
      text={t('forms.emptyHint', { size: formatSize(LIMITS.fileBytes) })}
    />
  );
}
