import { useTranslation } from 'react-i18next';
import { useStaff } from '../sharing/useStaff';

const NAMES_SHOWN = 3;

/** "김하늘, 박도윤, 이수아 and 4 more". */
export function useRecipientNames(ids: string[]): string {
  const { t } = useTranslation();
  const chosen = new Set(ids);
  const shown = (useStaff().data?.people ?? []).filter(({ id }) => chosen.has(id)).slice(0, NAMES_SHOWN);
  const names = shown.map(({ name }) => name).join(', ');
  if (!names) return t('common.people', { count: ids.length });
  return shown.length < ids.length
    ? t('boards.post.andOthers', { names, others: ids.length - shown.length })
    : names;
}
