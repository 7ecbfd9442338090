import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../services/api/hooks';
import { useSession } from '../../services/session/useSession';
import { useSnack } from '../../ui/useSnack';

export function useSwitchCompany(): (companyId: string) => void {
  const { t } = useTranslation();
  const { client } = useConnection();
  const session = useSession();
  const snack = useSnack();
  return useMutation({
    mutationFn: (companyId: string) => client.group.switch({ companyId }),
    onSuccess(me) {
      session.adopt(me);
      snack.show({ title: t('admin.group.switched', { name: me.company?.name }) });
    },
    onError: snack.error,
  }).mutate;
}
