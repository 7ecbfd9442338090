import { isApiError } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/session/useSession';
import { useConfirm } from '../../ui/useConfirm';
import { useSnack } from '../../ui/useSnack';

/** Asks first. A `warning` takes the place of the usual reassurance. */
export function useSignOut(warning?: string): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const snack = useSnack();
  const session = useSession();
  return async () => {
    const question = {
      title: t('me.signOut.title'),
      text: warning ?? t('me.signOut.text'),
      confirmLabel: t('me.signOut.action'),
      danger: !!warning,
    };
    if (await confirm(question)) await session.signOut().catch(snack.error);
  };
}

interface AccountDeletion {
  ask: () => Promise<void>;
  closeCompany: () => void;
  busy: boolean;
}

/** The last user of a company is refused until they also agree to `closeCompany`. */
export function useDeleteAccount(onLastUser?: () => void): AccountDeletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const snack = useSnack();
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: (closeCompany: boolean) => session.deleteAccount(closeCompany),
    onSuccess: () => snack.show({ title: t('me.deleteAccount.done') }),
    onError: (error) => (onLastUser && isApiError(error, 'last_user') ? onLastUser() : snack.error(error)),
  });
  return {
    async ask() {
      const question = {
        title: t('me.deleteAccount.title'),
        text: t('me.deleteAccount.text'),
        confirmLabel: t('common.delete'),
        danger: true,
      };
      if (await confirm(question)) mutate(false);
    },
    closeCompany: () => mutate(true),
    busy: isPending,
  };
}
