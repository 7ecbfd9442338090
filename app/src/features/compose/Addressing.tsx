import { BOARD_KINDS } from '@inyeon/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { Menu } from '../../ui/Menu';
import { Notice } from '../../ui/Notice';
import { OptionRow } from '../../ui/OptionRow';
import { useSheet } from '../../ui/useSheet';
import { BOARD_ICONS } from '../boards/boardIcons';
import { useRecipientNames } from '../boards/useRecipientNames';
import { StaffPicker } from '../sharing/StaffPicker';
import { usePostDraft } from './postDraft';

/** The draft's board and recipients. */
export function Addressing({ lacksRecipients }: { lacksRecipients: boolean }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const [{ kind, recipientIds }, setDraft] = usePostDraft();
  const names = useRecipientNames(recipientIds);
  const [boardMenu, chooseBoard] = useSheet();
  const [staffPicker, chooseRecipients] = useSheet();
  const boards = BOARD_KINDS.map((each) => ({
    label: t(`boards.kinds.${each}`),
    icon: BOARD_ICONS[each],
    selected: each === kind,
    onPress: (): void => setDraft({ kind: each }),
  }));

  return (
    <View className="gap-2">
      <OptionRow
        icon={BOARD_ICONS[kind]}
        label={t('boards.compose.board')}
        value={t(`boards.kinds.${kind}`)}
        onPress={chooseBoard}
      />
      <OptionRow
        icon={UsersRound}
        label={t('boards.post.recipients')}
        value={recipientIds.length > 0 ? names : t('boards.compose.chooseRecipients')}
        onPress={chooseRecipients}
      />
      {lacksRecipients && <Notice bad text={t('boards.compose.needsRecipients')} />}
      {kind === 'anonymous' && <Notice text={t('boards.compose.anonymousNotice')} />}
      <Menu {...boardMenu} title={t('boards.compose.board')} items={boards} />
      <StaffPicker
        {...staffPicker}
        title={t('boards.post.recipients')}
        selected={recipientIds}
        exclude={[user.id]}
        onConfirm={(ids) => setDraft({ recipientIds: ids })}
      />
    </View>
  );
}
