import { clsx } from 'clsx';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheet } from '../../ui/useSheet';
import { ShareSheet } from '../sharing/ShareSheet';
import { ChoiceButton } from './ChoiceButton';
import type { Comparison } from './useComparison';
import { useSettling } from './useSettling';
import type { SettlingOptions } from './useSettling';

interface DuplicateChoicesProps extends SettlingOptions {
  comparison: Comparison;
  className?: string;
  isSaving?: boolean;
  onSaveAnyway: (dupOfId: string) => void;
}

/** Edit existing, Save as shared and Save anyway, each saying what it does to a card of this owner. */
export function DuplicateChoices({
  comparison: { chosen: candidate, standing, differences, ticked },
  className,
  isSaving,
  onSaveAnyway,
  ...options
}: DuplicateChoicesProps): ReactNode {
  const { t } = useTranslation();
  const isMine = standing === 'mine';
  const [shareSheet, showShareSheet] = useSheet();
  const { settle, busyWith } = useSettling(candidate, options);

  function aboutEditing(): string {
    if (!isMine) return t('duplicates.edit.notMine');
    if (ticked.length > 0) return t('duplicates.edit.ticked', { count: ticked.length });
    return t(options.captureId ? 'duplicates.edit.photoOnly' : 'duplicates.edit.nothing');
  }

  function saveAsShared(): void {
    if (isMine) showShareSheet();
    else settle(candidate.locked ? { kind: 'request' } : { kind: 'bookmark', unsaved: differences });
  }

  return (
    <View
      className={clsx('gap-2', className)}
      style={{ pointerEvents: busyWith || isSaving ? 'none' : 'auto' }}
    >
      <ChoiceButton
        icon={SquarePen}
        title={t('duplicates.edit.title')}
        about={aboutEditing()}
        suggested={isMine}
        disabled={!isMine}
        busy={busyWith === 'edit'}
        onPress={() => settle({ kind: 'edit', ticked })}
      />
      <ChoiceButton
        icon={UsersRound}
        title={t('duplicates.share.title')}
        about={t(`duplicates.share.${standing}`)}
        suggested={standing === 'visible' || standing === 'locked'}
        disabled={standing === 'requested'}
        busy={busyWith && busyWith !== 'edit'}
        onPress={saveAsShared}
      />
      <ChoiceButton
        icon={CopyPlus}
        title={t('duplicates.anyway.title')}
        about={t('duplicates.anyway.about')}
        busy={isSaving}
        onPress={() => onSaveAnyway(candidate.id)}
      />
      {isMine && !candidate.locked && (
        <ShareSheet
          {...shareSheet}
          value={{ shareScope: candidate.shareScope, sharedWith: candidate.sharedWith }}
          onConfirm={(sharing) => settle({ kind: 'share', sharing })}
        />
      )}
    </View>
  );
}
