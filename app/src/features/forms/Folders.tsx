import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../services/api/hooks';
import { OptionRow } from '../../ui/OptionRow';
import { QueryState } from '../../ui/QueryState';
import { NoForms } from './NoForms';

export function Folders(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const folders = useQuery(useApi().forms.folders.queryOptions());
  if (folders.data?.items.length === 0) return <NoForms />;
  return (
    <QueryState query={folders}>
      {({ items }) =>
        items.map(({ name, fileCount }) => (
          <OptionRow
            key={name}
            icon={Folder}
            label={name}
            value={t('forms.fileCount', { count: fileCount })}
            onPress={() => router.push({ pathname: '/forms', params: { folder: name } })}
          />
        ))
      }
    </QueryState>
  );
}
