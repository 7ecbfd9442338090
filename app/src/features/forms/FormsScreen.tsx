import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../services/api/hooks';
import { pickDocuments } from '../../services/files/pickFiles';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useSheet } from '../../ui/useSheet';
import { UploadRows } from '../files/UploadRows';
import { useUploads } from '../files/useUploads';
import { FolderFiles } from './FolderFiles';
import { FolderSheet } from './FolderSheet';
import { Folders } from './Folders';

/** The folders, or with `?folder=` the files of one. */
export function FormsScreen(): ReactNode {
  const { t } = useTranslation();
  const { folder } = useLocalSearchParams<{ folder?: string }>();
  const api = useApi();
  const queryClient = useQueryClient();
  const { uploads, upload } = useUploads();
  const [folderSheet, askFolder] = useSheet();

  const uploadTo = (target: string): void =>
    upload(pickDocuments(), async ({ key }) => {
      await api.forms.create.call({ key, folder: target });
      await queryClient.invalidateQueries({ queryKey: api.forms.key() });
    });

  const running = (
    <View className="gap-1 pb-1">
      <UploadRows uploads={uploads} />
    </View>
  );
  return (
    <Screen
      scroll={!folder}
      className="gap-2"
      header={
        folder ? (
          <TopBar title={folder} parent="/forms" />
        ) : (
          <TopBar root="wide" title={t('navigation.forms')} />
        )
      }
      footer={
        <Button
          icon={Upload}
          label={t('forms.upload')}
          onPress={folder ? () => uploadTo(folder) : askFolder}
        />
      }
    >
      {folder ? (
        <FolderFiles folder={folder} header={running} />
      ) : (
        <>
          {running}
          <Folders />
        </>
      )}
      <FolderSheet {...folderSheet} onChosen={uploadTo} />
    </Screen>
  );
}
