import type { ManagedUser } from '@inyeon/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../ui/OptionRow';
import { Section } from '../../../ui/Section';
import { useConfirm } from '../../../ui/useConfirm';
import { useSheet } from '../../../ui/useSheet';
import { StaffPicker } from '../../sharing/StaffPicker';
import { useStaff } from '../../sharing/useStaff';
import { useAdminChange } from '../useAdminChange';

export function Handover({ user }: { user: ManagedUser }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const people = useStaff().data?.people;
  const [picker, showPicker] = useSheet();
  const chosenId = useRef<string>(undefined);
  const handover = useAdminChange(
    (client, toUserId: string) => client.users.handOver({ id: user.id, toUserId }),
    ({ count }) => t('admin.handover.done', { count }),
  );

  async function askToConfirm(): Promise<void> {
    const heir = people?.find(({ id }) => id === chosenId.current);
    chosenId.current = undefined;
    if (!heir) return;
    const question = {
      title: t('admin.handover.question', { count: user.cardCount, name: heir.name }),
      text: t('admin.handover.text'),
      confirmLabel: t('admin.handover.confirm'),
    };
    if (await confirm(question)) handover.mutate(heir.id);
  }

  return (
    <Section title={t('admin.cards.cards')}>
      <OptionRow
        icon={ArrowRightLeft}
        label={t('admin.handover.action')}
        value={t('admin.cardCount', { count: user.cardCount })}
        disabled={user.cardCount === 0 || handover.isPending}
        onPress={showPicker}
      />
      <StaffPicker
        {...picker}
        single
        title={t('admin.handover.toWhom')}
        selected={[]}
        exclude={[user.id]}
        onConfirm={([id]) => (chosenId.current = id)}
        onClosed={askToConfirm}
      />
    </Section>
  );
}
