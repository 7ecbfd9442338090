import type { ShareScope } from '@inyeon/contract';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import type { TagKind } from '../../ui/Tag';

export const SCOPE_ICONS: Record<ShareScope, Glyph> = {
  private: UserRound,
  lead: UserRoundCheck,
  team: UsersRound,
  company: Building,
  custom: UserRoundPlus,
};

export function ScopeTag({ scope, kind }: { scope: ShareScope; kind?: TagKind }): ReactNode {
  const { t } = useTranslation();
  return <Tag kind={kind} icon={SCOPE_ICONS[scope]} label={t(`common.scopes.${scope}`)} />;
}
