import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CALLER_PERMISSIONS } from '../../services/callerCard/callerCard';
import type { CallerCard } from '../../services/callerCard/callerCard';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { useSnack } from '../../ui/useSnack';
import { useCallerCardSetting } from './useCallerCardSetting';

export function CallerCardSetting({ callerCard }: { callerCard: CallerCard }): ReactNode {
  const { t } = useTranslation();
  const snack = useSnack();
  const [on, turn] = useCallerCardSetting();
  const [sheet, explain] = useSheet();
  // Asked again on each return to the app, which is when a system page has been answered.
  const { data: granted, refetch } = useQuery({
    queryKey: ['callerPermissions'],
    queryFn: callerCard.permissions,
  });

  function toggle(): void {
    turn(!on);
    if (on) return;
    callerCard.prepare(t('callerCard.setting')).catch(snack.error);
    explain();
  }

  return (
    <>
      <OptionRow icon={PhoneIncoming} label={t('callerCard.setting')} checked={on} onPress={toggle} />
      {on && granted && Object.values(granted).includes(false) && (
        <Notice
          text={t(granted.screening ? 'callerCard.partly' : 'callerCard.notWorking')}
          action={{ label: t('callerCard.review'), onPress: explain }}
        />
      )}
      <Sheet
        {...sheet}
        title={t('callerCard.setting')}
        footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
      >
        <Text variant="sub" tone="fg-soft">
          {t('callerCard.intro')}
        </Text>
        {CALLER_PERMISSIONS.map((permission) => (
          <OptionRow
            key={permission}
            label={t(`callerCard.${permission}.name`)}
            detail={t(`callerCard.${permission}.why`)}
            trailing={
              granted?.[permission] ? (
                <Tag kind="good" icon={Check} label={t('callerCard.allowed')} />
              ) : (
                <Button
                  small
                  kind="dashed"
                  label={t('callerCard.allow')}
                  onPress={() => callerCard.ask(permission).then(() => refetch(), snack.error)}
                />
              )
            }
          />
        ))}
      </Sheet>
    </>
  );
}
