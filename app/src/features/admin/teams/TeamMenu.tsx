import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../../ui/Menu';
import type { SheetProps } from '../../../ui/Sheet';
import { useStaff } from '../../sharing/useStaff';

export function useTeamName(): (teamId: string | null) => string | undefined {
  const teams = useStaff().data?.teams;
  return (teamId) => teams?.find(({ id }) => id === teamId)?.name;
}

interface TeamMenuProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  value?: string | null;
  onChoose: (teamId: string | null) => void;
}

export function TeamMenu({ value, onChoose, ...menu }: TeamMenuProps): ReactNode {
  const { t } = useTranslation();
  const choices = [...(useStaff().data?.teams ?? []), { id: null, name: t('admin.teams.none') }];
  return (
    <Menu
      {...menu}
      items={choices.map(({ id, name }) => ({
        label: name,
        selected: id === value,
        onPress: () => onChoose(id),
      }))}
    />
  );
}
