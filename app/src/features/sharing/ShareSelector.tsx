import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECENT_MS } from '../../services/api/queryClient';
import { Icon } from '../../ui/Icon';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { SCOPE_ICONS } from './ScopeTag';
import type { ShareChoice } from './shareChoice';
import { ShareSheet } from './ShareSheet';
import { useAudience } from './useAudience';

interface ShareSelectorProps {
  value: ShareChoice;
  onChange: (choice: ShareChoice) => void;
}

/** A row that says who will see a card, and opens the sheet that changes it. */
export function ShareSelector({ value, onChange }: ShareSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, showSheet] = useSheet();
  const audience = useAudience(RECENT_MS).seenBy(value);
  return (
    <>
      <Touch onPress={showSheet} className="min-h-12 flex-row items-center gap-2.5 rounded bg-block px-3">
        <Icon icon={SCOPE_ICONS[value.shareScope]} />
        <Text className="grow">{t('sharing.label')}</Text>
        <Text variant="sub" weight={500} tone="plum" className="shrink text-right">
          {dotted(
            t(`common.scopes.${value.shareScope}`),
            audience && t('common.people', { count: audience.length }),
          )}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="fg-soft" />
      </Touch>
      <ShareSheet {...sheet} value={value} onConfirm={onChange} />
    </>
  );
}
