import { isAdmin } from '@inyeon/contract';
import type { FormFile } from '@inyeon/contract';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useMe } from '../../services/session/useMe';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { dotted } from '../../ui/PersonRow';
import { useConfirm } from '../../ui/useConfirm';
import { useSnack } from '../../ui/useSnack';
import { DownloadRow } from '../files/DownloadRow';
import { NoForms } from './NoForms';

export function FolderFiles({ folder, header }: { folder: string; header: ReactElement }): ReactNode {
  const { user } = useMe();
  const files = useInfiniteQuery(useApi().forms.list.infiniteOptions(byCursor({ folder })));
  return (
    <PagedList query={files} header={header} empty={<NoForms />}>
      {(form) => (
        <View key={form.id} className="pb-1">
          <DownloadRow file={form} detail={dotted(form.uploaderName, formatDay(form.createdAt))}>
            {(form.uploadedBy === user.id || isAdmin(user)) && <DeleteForm form={form} />}
          </DownloadRow>
        </View>
      )}
    </PagedList>
  );
}

function DeleteForm({ form: { id, name } }: { form: FormFile }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { mutate } = useMutation(
    api.forms.delete.mutationOptions({
      onError: useSnack().error,
      onSettled: () => queryClient.invalidateQueries({ queryKey: api.forms.key() }),
    }),
  );
  const question = {
    title: t('forms.deleteQuestion', { name }),
    text: t('forms.deleteHint'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return (
    <IconButton
      icon={Trash}
      size={18}
      tone="fg-soft"
      label={t('forms.delete', { name })}
      onPress={async () => (await confirm(question)) && mutate({ id })}
    />
  );
}
