import { formatPhone } from '@inyeon/contract';
import type { ManagedUser } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../i18n/dates';
import { Checkbox } from '../../../ui/Checkbox';
import { PersonRow, dotted } from '../../../ui/PersonRow';
import { Tag } from '../../../ui/Tag';

interface UserRowProps {
  user: ManagedUser;
  team?: string;
  ticked: boolean;
  onTick: () => void;
}

export function UserRow({ user, team, ticked, onTick }: UserRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const row = {
    name: user.name,
    detail: dotted(user.phone && formatPhone(user.phone), team),
    onPress: () => router.push(`/admin/users/${user.id}`),
  };
  if (user.status === 'pending') {
    const label = t('admin.users.choose', { name: user.name });
    return (
      <PersonRow
        {...row}
        date={formatDay(user.createdAt)}
        trailing={<Checkbox bare label={label} checked={ticked} onChange={onTick} />}
      />
    );
  }
  return (
    <PersonRow
      {...row}
      date={t('admin.cardCount', { count: user.cardCount })}
      tags={user.role !== 'member' && <Tag kind="plum" label={t(`common.roles.${user.role}`)} />}
    />
  );
}
