import { SHARE_SCOPES } from '@inyeon/contract';
import type { ShareScope } from '@inyeon/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { useSheet } from '../../ui/useSheet';
import { AudiencePreview } from './AudiencePreview';
import { SCOPE_ICONS } from './ScopeTag';
import { whyUnavailable, withPeople, withScope } from './shareChoice';
import type { ShareChoice } from './shareChoice';
import { StaffPicker } from './StaffPicker';
import { useAudience } from './useAudience';
import { usePendingChoice } from './usePendingChoice';

interface ShareSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'onClosed'> {
  value: ShareChoice;
  onConfirm: (choice: ShareChoice) => void;
}

/** Chooses who sees a card of the signed-in user. It closes itself on confirming. */
export function ShareSheet({ value, onConfirm, ...sheet }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const confirm = useConfirm();
  const [picker, showPicker] = useSheet();
  const [choice, setChoice] = usePendingChoice(sheet.open, value);
  // While people are being picked, the scope is custom with nobody in it.
  const settled = withScope(choice, choice.shareScope);

  async function choose(shareScope: ShareScope): Promise<void> {
    const count = choice.sharedWith.length;
    if (shareScope === 'private' && count > 0) {
      const question = {
        title: t('sharing.clear.title'),
        text: t('sharing.clear.body', { count }),
        confirmLabel: t('sharing.clear.confirm'),
      };
      if (!(await confirm(question))) return;
    }
    if (shareScope !== 'custom') return setChoice(withScope(choice, shareScope));
    setChoice({ ...choice, shareScope });
    showPicker();
  }

  function finish(): void {
    sheet.onClose();
    onConfirm(settled);
  }

  return (
    <Sheet
      {...sheet}
      title={t('sharing.title')}
      footer={<Button label={t(`sharing.confirm.${settled.shareScope}`)} onPress={finish} />}
    >
      <View role="radiogroup" aria-label={t('sharing.label')} className="gap-1">
        {SHARE_SCOPES.map((scope) => (
          <ScopeRow key={scope} scope={scope} choice={choice} onPress={() => void choose(scope)} />
        ))}
      </View>
      <AudiencePreview choice={settled} onEdit={showPicker} />
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Lock} size={13} tone="fg-soft" />
        <Text variant="meta" tone="fg-soft" className="flex-1">
          {t(choice.shareScope === 'company' ? 'sharing.everyoneSees' : 'sharing.othersSee')}
        </Text>
      </View>
      <StaffPicker
        {...picker}
        selected={choice.sharedWith}
        exclude={[user.id]}
        onConfirm={(ids) => setChoice(withPeople(choice, ids))}
      />
    </Sheet>
  );
}

function ScopeRow({
  scope,
  choice,
  onPress,
}: {
  scope: ShareScope;
  choice: ShareChoice;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useMe();
  const {
    owner: { id, team },
    people,
    seenBy,
  } = useAudience();
  const unavailable = whyUnavailable(scope, team);
  const isCounted = !unavailable && (scope !== 'custom' || choice.sharedWith.length > 0);
  const count = isCounted ? seenBy(withScope(choice, scope))?.length : undefined;

  function about(): string {
    if (unavailable) return t(`sharing.unavailable.${unavailable}`);
    if (scope === 'lead' && team?.leadUserId === id) return t('sharing.about.ownLead');
    const lead = people?.find((person) => person.id === team?.leadUserId);
    return t(`sharing.about.${scope}`, { lead: lead?.name ?? '', team: team?.name, company: company.name });
  }

  return (
    <ChoiceRow
      icon={SCOPE_ICONS[scope]}
      label={t(`common.scopes.${scope}`)}
      detail={about()}
      value={count === undefined ? undefined : t('common.people', { count })}
      checked={choice.shareScope === scope}
      disabled={!!unavailable}
      onPress={onPress}
    />
  );
}
