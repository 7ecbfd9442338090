import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Checkbox } from '../../../ui/Checkbox';
import { useSheet } from '../../../ui/useSheet';
import { useStaff } from '../../sharing/useStaff';
import { TeamMenu } from '../teams/TeamMenu';
import { useAdminChange } from '../useAdminChange';

/** Approves the ticked applicants, into a team if the company has any. */
export function ApprovalBar({
  ids,
  of,
  onTickAll,
}: {
  ids: string[];
  of: number;
  onTickAll: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [teamMenu, showTeams] = useSheet();
  const hasNoTeams = useStaff().data?.teams.length === 0;
  const approve = useAdminChange(
    (client, teamId: string | null) => client.users.approve({ ids, teamId }),
    (approved) => t('admin.users.approved', { count: approved.ids.length }),
  );
  return (
    <View className="flex-row items-center gap-4 border-t-hairline border-rule py-3">
      <Checkbox label={t('admin.users.chooseAll')} checked={ids.length === of} onChange={onTickAll} />
      <Button
        className="flex-1"
        label={ids.length > 0 ? t('admin.users.approveSome', { count: ids.length }) : t('admin.user.approve')}
        disabled={ids.length === 0}
        busy={approve.isPending}
        onPress={hasNoTeams ? () => approve.mutate(null) : showTeams}
      />
      <TeamMenu {...teamMenu} title={t('admin.users.intoTeam')} onChoose={approve.mutate} />
    </View>
  );
}
