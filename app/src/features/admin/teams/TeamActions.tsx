import type { Team, TeamInput } from '@inyeon/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../../ui/Menu';
import type { SheetProps } from '../../../ui/Sheet';
import { useConfirm } from '../../../ui/useConfirm';
import { useSheet } from '../../../ui/useSheet';
import { StaffPicker } from '../../sharing/StaffPicker';
import { NameSheet } from '../NameSheet';
import { useAdminChange } from '../useAdminChange';

export function TeamActions({
  team,
  ...menu
}: Pick<SheetProps, 'open' | 'onClose'> & { team: Team }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [renaming, showRenaming] = useSheet();
  const [picker, showPicker] = useSheet();
  const { id, name, leadUserId } = team;
  const change = useAdminChange((client, fields: Partial<TeamInput>) =>
    client.teams.change({ ...fields, id }),
  );
  const remove = useAdminChange(
    (client) => client.teams.delete({ id }),
    () => t('admin.teams.deleted'),
  );

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('admin.teams.deleteQuestion', { name }),
      text: t('admin.teams.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate();
  }

  return (
    <>
      <Menu
        {...menu}
        title={name}
        items={[
          { icon: Pencil, label: t('admin.teams.rename'), onPress: showRenaming },
          {
            icon: UserRoundCheck,
            label: t('admin.teams.chooseLead'),
            detail: t('admin.teams.leadMoves'),
            onPress: showPicker,
          },
          leadUserId !== null && {
            icon: UserRoundMinus,
            label: t('admin.teams.removeLead'),
            onPress: () => change.mutate({ leadUserId: null }),
          },
          { icon: Trash, label: t('admin.teams.delete'), danger: true, onPress: askToDelete },
        ]}
      />
      <NameSheet
        {...renaming}
        title={t('admin.teams.rename')}
        label={t('admin.teams.name')}
        value={name}
        onSave={(typed) => change.mutateAsync({ name: typed })}
      />
      <StaffPicker
        {...picker}
        single
        title={t('admin.teams.chooseLead')}
        selected={leadUserId ? [leadUserId] : []}
        onConfirm={([chosen]) => change.mutate({ leadUserId: chosen })}
      />
    </>
  );
}
