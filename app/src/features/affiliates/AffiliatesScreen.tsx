import { formatBizNo } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../services/api/hooks';
import { useMe } from '../../services/session/useMe';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { dotted } from '../../ui/PersonRow';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { AdminPage } from '../admin/AdminPage';
import { useAdminChange } from '../admin/useAdminChange';
import { useStaff } from '../sharing/useStaff';
import { NewAffiliateSheet } from './NewAffiliateSheet';
import { useSwitchCompany } from './useSwitchCompany';

export function AffiliatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  return (
    <AdminPage title={t('navigation.affiliates')} className="gap-2">
      {user.role === 'hqAdmin' ? <Group /> : <NoGroup />}
    </AdminPage>
  );
}

function NoGroup(): ReactNode {
  const { t } = useTranslation();
  const { user, company } = useMe();
  const hasHqAdmin = useStaff().data?.people.some(({ role }) => role === 'hqAdmin');
  const { mutate, isPending } = useAdminChange((client) =>
    client.users.change({ id: user.id, role: 'hqAdmin' }),
  );
  if (company.parentId || hasHqAdmin) {
    return (
      <BlankSlate
        icon={Building}
        title={t('admin.group.managedByHq')}
        text={t('errors.headquarters_only.hint')}
      />
    );
  }
  return (
    <BlankSlate icon={Building} title={t('admin.group.empty')} text={t('admin.group.emptyText')}>
      <Button label={t('admin.group.become')} busy={isPending} onPress={() => mutate()} />
    </BlankSlate>
  );
}

function Group(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMe();
  const switchTo = useSwitchCompany();
  const group = useQuery(useApi().group.list.queryOptions());
  const [form, showForm] = useSheet();
  return (
    <QueryState query={group}>
      {({ items }) => (
        <>
          <Text variant="sub" tone="fg-soft">
            {t('admin.group.choose')}
          </Text>
          {items.map(({ id, name, bizNo, parentId, activeUsers, pendingUsers }) => (
            <ChoiceRow
              key={id}
              icon={Building}
              label={name}
              detail={dotted(
                formatBizNo(bizNo),
                t('common.people', { count: activeUsers }),
                pendingUsers > 0 && `${t('admin.status.pending')} ${pendingUsers}`,
              )}
              value={parentId ? undefined : t('admin.group.headquarters')}
              checked={id === company.id}
              onPress={() => switchTo(id)}
            />
          ))}
          <Button kind="dashed" icon={Plus} label={t('admin.group.add')} onPress={showForm} />
          <NewAffiliateSheet {...form} />
        </>
      )}
    </QueryState>
  );
}
