import type { ApiKey } from '@inyeon/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OptionRow } from '../../ui/OptionRow';
import { PagedList } from '../../ui/PagedList';
import { dotted } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { useSheet } from '../../ui/useSheet';
import { useCopyText } from '../sending/useShareText';
import { AdminPage, BarAction } from './AdminPage';
import { NameSheet } from './NameSheet';
import { useAdminChange } from './useAdminChange';

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation();
  const keys = useInfiniteQuery(useApi().apiKeys.list.infiniteOptions(byCursor({})));
  const [naming, showNaming] = useSheet();
  const create = useAdminChange(
    (client, label: string) => client.apiKeys.create({ label }),
    () => null,
  );
  const add = { label: t('admin.keys.add'), onPress: showNaming };
  return (
    <AdminPage
      title={t('navigation.apiKeys')}
      scroll={false}
      className="gap-2"
      actions={<BarAction icon={Plus} {...add} />}
    >
      {create.data && <NewKey secret={create.data.key} onDone={create.reset} />}
      <PagedList
        query={keys}
        empty={
          <BlankSlate icon={KeyRound} title={t('admin.keys.empty')} text={t('admin.keys.emptyText')}>
            <Button {...add} />
          </BlankSlate>
        }
      >
        {(apiKey) => <KeyRow apiKey={apiKey} />}
      </PagedList>
      <NameSheet
        {...naming}
        title={add.label}
        label={t('admin.keys.label')}
        hint={t('admin.keys.readsAll')}
        onSave={create.mutateAsync}
      />
    </AdminPage>
  );
}

function NewKey({ secret, onDone }: { secret: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopyText();
  return (
    <View className="gap-3 rounded-panel border border-rule bg-raised p-3">
      <Notice icon={KeyRound} title={t('admin.keys.shownOnce')} text={t('admin.keys.readsAll')} />
      <Text mono selectable variant="small">
        {secret}
      </Text>
      <View className="flex-row gap-2">
        <Button kind="outline" label={t('common.done')} className="flex-1" onPress={onDone} />
        <Button icon={Copy} label={t('admin.keys.copy')} className="flex-1" onPress={() => copy(secret)} />
      </View>
    </View>
  );
}

function KeyRow({ apiKey: { id, label, ending, revoked, createdAt } }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate } = useAdminChange(
    (client, keyId: string) => client.apiKeys.revoke({ id: keyId }),
    () => null,
  );
  const name = label || t('admin.keys.unnamed');

  async function revoke(): Promise<void> {
    const question = {
      title: t('admin.keys.revokeQuestion', { name }),
      text: t('admin.keys.revokeText'),
      confirmLabel: t('admin.keys.revoke'),
      danger: true,
    };
    if (await confirm(question)) mutate(id);
  }

  return (
    <View className="pb-2">
      <OptionRow
        icon={KeyRound}
        label={name}
        detail={dotted(`…${ending}`, formatDay(createdAt))}
        trailing={
          revoked ? (
            <Tag label={t('admin.keys.revoked')} />
          ) : (
            <Button small kind="danger" label={t('admin.keys.revoke')} onPress={revoke} />
          )
        }
      />
    </View>
  );
}
