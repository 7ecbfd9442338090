import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../services/session/useSession';
import { Button } from '../../ui/Button';
import { DawnPanel } from '../../ui/DawnPanel';
import { Rings } from '../../ui/drawings/Rings';
import { ErrorNotice } from '../../ui/Notice';
import { useConfirm } from '../../ui/useConfirm';
import { AccountLinks } from './AccountLinks';
import type { Standing } from './Checklist';
import { EntryScreen } from './EntryScreen';

const ASK_EVERY_MS = 3000;

/** For someone who waits on an admin. It moves on by itself once they are let in. */
export function HeldScreen({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useSession();
  const { me } = useSessionState();

  useEffect(() => {
    const timer = setInterval(session.refresh, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [session]);

  const leave = useMutation({
    mutationFn: () => session.connect().client.membership.leave(),
    onSuccess: (left) => session.adopt(left),
  });

  async function askToLeave(): Promise<void> {
    const question = {
      title: t('entry.leave.title'),
      text: t('entry.leave.text'),
      confirmLabel: t('entry.leave.confirm'),
      danger: true,
    };
    if (await confirm(question)) leave.mutate();
  }

  const waiting = standing === 'pending';
  return (
    <EntryScreen
      step="company"
      phone={me?.phone}
      standing={standing}
      heading={t(`entry.${standing}.heading`)}
      text={t(`entry.${standing}.text`, { company: me?.company?.name })}
      actions={
        <>
          <Button
            kind={waiting ? 'outline' : 'solid'}
            label={t('entry.leave.action')}
            busy={leave.isPending}
            onPress={askToLeave}
          />
          <AccountLinks />
        </>
      }
    >
      {waiting && (
        <DawnPanel rings className="max-h-56 min-h-24 grow items-center justify-center">
          <Rings width={84} />
        </DawnPanel>
      )}
      <ErrorNotice error={leave.error} />
    </EntryScreen>
  );
}
