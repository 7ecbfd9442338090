import type { Candidate } from '@inyeon/contract';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { useSheet } from '../../ui/useSheet';
import { ShareSheet } from '../sharing/ShareSheet';
import { ChoiceButton } from './ChoiceButton';
import type { Difference } from './differences';
import { useSettling } from './useSettling';
import type { SettlingOptions } from './useSettling';

interface DuplicateChoicesProps extends SettlingOptions {
  candidate: Candidate;
  differences: Difference[];
  ticked: Difference[];
  isSaving?: boolean;
  onSaveAnyway: (dupOfId: string) => void;
}

function standingOf(candidate: Candidate, userId: string): 'mine' | 'visible' | 'locked' | 'requested' {
  if (candidate.locked) return candidate.requested ? 'requested' : 'locked';
  return candidate.ownerId === userId ? 'mine' : 'visible';
}

/** Edit existing, Save as shared and Save anyway, each saying what it does to a card of this owner. */
export function DuplicateChoices({
  candidate,
  differences,
  ticked,
  isSaving,
  onSaveAnyway,
  ...options
}: DuplicateChoicesProps): ReactNode {
  const { t } = useTranslation();
  const standing = standingOf(candidate, useMe().user.id);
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
      className="mt-auto gap-2 wide:mt-0"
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
